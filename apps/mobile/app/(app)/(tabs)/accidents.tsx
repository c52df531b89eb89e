export { AccidentsScreen as default } from '@/components/accidents/AccidentsScreen';
