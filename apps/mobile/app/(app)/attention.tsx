export { AttentionScreen as default } from '@/components/home/AttentionScreen';
