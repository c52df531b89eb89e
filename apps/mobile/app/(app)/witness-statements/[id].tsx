export { WitnessScreen as default } from '@/components/accidents/WitnessScreen';
