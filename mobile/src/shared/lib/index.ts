export * from './collections';
export * from './navigation';
export * from './useBackButton';
export * from './useOnForeground';
export * from './persistence';
export * from './text';
