import { deferred } from '@/components/shell/deferred';

export default deferred('VersionScreen', 'iper.read');
