export { ModuleTabs as default } from '@/components/shell/ModuleTabs';
