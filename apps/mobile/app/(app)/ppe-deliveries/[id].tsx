import { deferred } from '@/components/shell/deferred';

export default deferred('DeliveryScreen', 'workers.read');
