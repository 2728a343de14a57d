import type { favourites as german } from '../de/favourites';

export const favourites: typeof german = {};
