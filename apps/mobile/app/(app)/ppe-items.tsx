import { deferred } from '@/components/shell/deferred';

export default deferred('CatalogueScreen', 'workers.edit');
