export { CauseTreeScreen as default } from '@/components/accidents/CauseTreeScreen';
