import { deferred } from '@/components/shell/deferred';

export default deferred('UsersScreen', 'users.edit');
