export { DrawOverlay } from './ui/DrawOverlay';
