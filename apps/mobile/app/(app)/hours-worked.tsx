import { deferred } from '@/components/shell/deferred';

export default deferred('HoursScreen', 'workers.edit');
