export { usePlaceSuggestions } from './api/usePlaceSuggestions';
export { buildPlaceArea, getPlaceKey } from './model/place';
export { PlaceRow } from './ui/PlaceRow';
