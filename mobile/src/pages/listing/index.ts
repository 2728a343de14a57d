export { ListingPage } from './ui/ListingPage';
export { SiteMapPage } from './ui/SiteMapPage';
