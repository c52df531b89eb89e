export { TrainingGapsScreen as default } from '@/components/training/TrainingGapsScreen';
