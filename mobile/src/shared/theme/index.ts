export type { ColorName } from './colors';
export * from './libraryThemes';
export * from './metrics';
export * from './theme';
export * from './typography';
