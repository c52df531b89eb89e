import { deferred } from '@/components/shell/deferred';

export default deferred('ProgrammeScreen', 'iper.read');
