import type { filters as german } from '../de/filters';

export const filters: typeof german = {};
