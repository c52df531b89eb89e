export { WorkerScreen as default } from '@/components/workers/WorkerScreen';
