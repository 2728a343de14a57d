export {
  credentialsSchema,
  emailSchema,
  limitLength,
  profileSchema,
  registrationSchema,
  resetRequestSchema,
} from './model/schemas';
export { type AccountForm, useAccountForm } from './model/useAccountForm';
export { EmailField } from './ui/EmailField';
export { FormFailure } from './ui/FormFailure';
export { FormField } from './ui/FormField';
export { FormHeading } from './ui/FormHeading';
export { FormScreen } from './ui/FormScreen';
export { NewPasswordField, PasswordField } from './ui/PasswordField';
export { ProfileFields } from './ui/ProfileFields';
