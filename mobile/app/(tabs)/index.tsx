export { MapPage as default } from '@/pages/map';
