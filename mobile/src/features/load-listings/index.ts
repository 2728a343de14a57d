export { useListingDetails } from './api/useListingDetails';
