export { useProviderProfileSync, useSaveProviderProfile } from './api/accountProfile';
