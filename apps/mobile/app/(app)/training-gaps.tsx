import { deferred } from '@/components/shell/deferred';

export default deferred('TrainingGapsScreen', 'dashboard.read');
