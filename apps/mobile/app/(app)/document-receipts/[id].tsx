export { ReceiptScreen as default } from '@/components/documents/ReceiptScreen';
