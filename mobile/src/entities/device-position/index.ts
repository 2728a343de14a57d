export * from './model/positionStore';
export { useDistanceText } from './model/useDistanceText';
