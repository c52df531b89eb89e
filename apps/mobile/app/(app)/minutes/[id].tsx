export { MinutesScreen as default } from '@/components/committees/MinutesScreen';
