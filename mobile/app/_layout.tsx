export { RootLayout as default } from '@/bootstrap/RootLayout';
export { CrashPage as ErrorBoundary } from '@/pages/crash';

// A link that starts the app opens its screen above the tabs, so that Back leads to the map.
export const unstable_settings = { anchor: '(tabs)' };
