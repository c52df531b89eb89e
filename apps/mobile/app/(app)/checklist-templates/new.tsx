import { deferred } from '@/components/shell/deferred';

export default deferred('NewTemplateScreen', 'audits.edit');
