export { TrainingsScreen as default } from '@/components/training/TrainingsScreen';
