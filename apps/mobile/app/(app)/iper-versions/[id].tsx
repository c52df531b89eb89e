export { VersionScreen as default } from '@/components/iper/VersionScreen';
