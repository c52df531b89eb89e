export { UsersScreen as default } from '@/components/settings/UsersScreen';
