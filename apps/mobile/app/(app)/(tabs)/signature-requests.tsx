export { PendingSignaturesScreen as default } from '@/components/signing/PendingSignaturesScreen';
