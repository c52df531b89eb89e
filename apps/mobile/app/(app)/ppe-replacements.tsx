export { ReplacementsScreen as default } from '@/components/ppe/ReplacementsScreen';
