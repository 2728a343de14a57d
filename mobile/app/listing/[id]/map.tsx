export { SiteMapPage as default } from '@/pages/listing';
