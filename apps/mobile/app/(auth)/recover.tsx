export { RecoverScreen as default } from '@/components/auth/RecoverScreen';
