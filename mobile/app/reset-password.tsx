export { ResetPasswordPage as default } from '@/pages/reset-password';
