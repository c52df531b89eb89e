import { deferred } from '@/components/shell/deferred';

export default deferred('ReplacementsScreen', 'workers.read');
