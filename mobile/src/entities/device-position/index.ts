export * from './model/positionStore';
