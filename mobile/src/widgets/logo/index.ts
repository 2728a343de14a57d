export { Logo } from './ui/Logo';
