export { AccidentScreen as default } from '@/components/accidents/AccidentScreen';
