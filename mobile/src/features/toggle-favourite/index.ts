export { useSetFavourite } from './model/useSetFavourite';
export { FavouriteButton } from './ui/FavouriteButton';
