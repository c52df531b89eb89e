export { MatricesScreen as default } from '@/components/iper/MatricesScreen';
