import { Category } from './generated/api.schemas';

/** In the order that every screen shows them. */
export const CATEGORIES: Category[] = Object.values(Category);
