export { AlertsPage as default } from '@/pages/alerts';
