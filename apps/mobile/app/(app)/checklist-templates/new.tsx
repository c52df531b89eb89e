export { NewTemplateScreen as default } from '@/components/checklists/TemplateScreen';
