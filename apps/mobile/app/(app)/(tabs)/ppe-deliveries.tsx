export { PpeScreen as default } from '@/components/ppe/PpeScreen';
