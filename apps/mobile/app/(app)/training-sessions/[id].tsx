import { deferred } from '@/components/shell/deferred';

export default deferred('TrainingScreen', 'workers.read');
