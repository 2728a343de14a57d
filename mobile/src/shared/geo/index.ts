export * from './bbox';
export * from './camera';
export * from './distance';
export * from './germany';
export * from './mercator';
export * from './region';
export * from './rounding';
