import { t } from 'i18next';
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const MAX_PROFILE_TEXT_LENGTH = 120;
/** zod's default pattern refuses umlauts, which German domains can have. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]{2,}$/;

/** Messages are functions, so that they follow a change of language. */
export function limitLength(schema: z.ZodString, maxLength: number): z.ZodString {
  return schema.max(maxLength, {
    error: () => t('account.fieldError.tooLong', { count: maxLength }),
  });
}

export const emailSchema = z
  .string()
  .trim()
  .regex(EMAIL_PATTERN, { error: () => t('account.fieldError.email') });

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, { error: () => t('account.fieldError.passwordMissing') }),
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const profileSchema = z.object({
  company: limitLength(z.string().trim(), MAX_PROFILE_TEXT_LENGTH),
  role: limitLength(z.string().trim(), MAX_PROFILE_TEXT_LENGTH),
});

export const registrationSchema = profileSchema.extend({
  email: emailSchema,
  password: limitLength(z.string(), MAX_PASSWORD_LENGTH).min(MIN_PASSWORD_LENGTH, {
    error: () => t('account.fieldError.passwordTooShort', { count: MIN_PASSWORD_LENGTH }),
  }),
});
