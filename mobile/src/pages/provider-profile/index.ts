export { ProviderProfilePage } from './ui/ProviderProfilePage';
