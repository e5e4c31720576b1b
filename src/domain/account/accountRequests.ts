import { z } from 'zod';

import { accountIntentSchema } from './account';
import { EMAIL_CODE_LENGTH, emailAddressSchema } from './accountEmailCode';

export const emailCodeRequestSchema = z.object({ email: emailAddressSchema });

export const verifyEmailCodeRequestSchema = emailCodeRequestSchema.extend({
  code: z.string().length(EMAIL_CODE_LENGTH).regex(/^\d+$/),
  intent: accountIntentSchema,
});

export const deleteAccountRequestSchema = z.object({
  /** Makes the request a no-op for a saved account. */
  shouldKeepSavedAccount: z.boolean().nullish(),
});

export const emailVerificationSchema = z.object({
  /** Signs in to the address's account. Null if the address has none and the intent is `signIn`. */
  customToken: z.string().nullable(),
});

export type EmailCodeRequest = z.infer<typeof emailCodeRequestSchema>;
export type VerifyEmailCodeRequest = z.infer<typeof verifyEmailCodeRequestSchema>;
export type DeleteAccountRequest = z.infer<typeof deleteAccountRequestSchema>;
export type EmailVerification = z.infer<typeof emailVerificationSchema>;
