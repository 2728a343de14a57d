export { useFavouriteSync } from './model/useFavouriteSync';
