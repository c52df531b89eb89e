import { deferred } from '@/components/shell/deferred';

export default deferred('AccidentScreen', 'investigations.read');
