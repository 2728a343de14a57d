export { useLocateOnLaunch } from './model/useLocateOnLaunch';
export { LocationBanner } from './ui/LocationBanner';
export { NearMeButton } from './ui/NearMeButton';
