export { getKeyFigure } from './model/cardFacts';
export { CATEGORY_ICONS, POI_ICONS } from './model/icons';
export { type ListingPreview, openListing } from './model/listing';
export { CategoryBadge } from './ui/CategoryBadge';
export { CategoryDisc } from './ui/CategoryDisc';
export { CategorySegments } from './ui/CategorySegments';
export { KeyFigureText } from './ui/KeyFigureText';
export { ListingCard, ListingCardSkeleton } from './ui/ListingCard';
export { ListingImage } from './ui/ListingImage';
