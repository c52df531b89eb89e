export { CommitteeScreen as default } from '@/components/committees/CommitteeScreen';
