import { deferred } from '@/components/shell/deferred';

export default deferred('SafekeepingScreen', 'organization.keep');
