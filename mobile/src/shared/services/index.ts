export * from './context';
export type * from './mapView';
export type * from './types';
