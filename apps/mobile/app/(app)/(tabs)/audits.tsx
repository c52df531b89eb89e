export { AuditsScreen as default } from '@/components/audits/AuditsScreen';
