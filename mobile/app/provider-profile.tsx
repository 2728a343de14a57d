export { ProviderProfilePage as default } from '@/pages/provider-profile';
