export { CatalogueScreen as default } from '@/components/ppe/CatalogueScreen';
