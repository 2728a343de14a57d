export { ListingMap } from './ui/ListingMap';
