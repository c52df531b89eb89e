export { MatrixScreen as default } from '@/components/iper/MatrixScreen';
