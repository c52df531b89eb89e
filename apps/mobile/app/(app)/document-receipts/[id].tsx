import { deferred } from '@/components/shell/deferred';

export default deferred('ReceiptScreen', 'workers.read');
