export * from './model/profileStore';
