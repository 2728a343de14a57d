export { useOpenLegalPage } from './model/useOpenLegalPage';
