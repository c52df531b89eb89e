import { deferred } from '@/components/shell/deferred';

export default deferred('SchedulesScreen', 'audits.read');
