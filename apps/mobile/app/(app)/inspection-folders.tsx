import { deferred } from '@/components/shell/deferred';

export default deferred('FoldersScreen', 'readiness.share');
