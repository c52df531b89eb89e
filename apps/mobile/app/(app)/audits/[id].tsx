import { deferred } from '@/components/shell/deferred';

export default deferred('AuditScreen', 'audits.read');
