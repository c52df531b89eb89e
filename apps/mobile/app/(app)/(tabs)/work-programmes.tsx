export { ProgrammesScreen as default } from '@/components/programmes/ProgrammesScreen';
