import { deferred } from '@/components/shell/deferred';

export default deferred('WitnessScreen', 'investigations.read');
