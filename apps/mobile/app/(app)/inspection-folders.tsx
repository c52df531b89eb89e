export { FoldersScreen as default } from '@/components/readiness/FoldersScreen';
