export { TemplateScreen as default } from '@/components/checklists/TemplateScreen';
