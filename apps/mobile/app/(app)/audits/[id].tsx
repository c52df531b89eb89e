export { AuditScreen as default } from '@/components/audits/AuditScreen';
