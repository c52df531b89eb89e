import { deferred } from '@/components/shell/deferred';

export default deferred('CauseTreeScreen', 'investigations.read');
