export { DeliveryScreen as default } from '@/components/ppe/DeliveryScreen';
