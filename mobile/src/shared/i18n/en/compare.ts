import type { compare as german } from '../de/compare';

export const compare: typeof german = {};
