import { deferred } from '@/components/shell/deferred';

export default deferred('TemplatesScreen', 'audits.read');
