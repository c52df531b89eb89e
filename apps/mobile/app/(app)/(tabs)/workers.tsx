export { WorkersScreen as default } from '@/components/workers/WorkersScreen';
