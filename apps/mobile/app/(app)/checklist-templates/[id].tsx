import { deferred } from '@/components/shell/deferred';

export default deferred('TemplateScreen', 'audits.read');
