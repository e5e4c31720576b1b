import { z } from 'zod';

/** The sign-in method of a saved account. */
export const accountSchema = z.object({
  method: z.enum(['apple', 'google', 'email']),
  email: z.string().nullable(),
});

/** `save` attaches an identity to the current member. `signIn` looks up the identity's member. */
export const accountIntentSchema = z.enum(['save', 'signIn']);

export type Account = z.infer<typeof accountSchema>;
export type AccountIntent = z.infer<typeof accountIntentSchema>;
export type SignInMethod = Account['method'];
export type ProviderName = Exclude<SignInMethod, 'email'>;

/** Each method's name as it reads within a sentence. */
export const SIGN_IN_METHOD_LABELS: Record<SignInMethod, string> = {
  apple: 'Apple',
  google: 'Google',
  email: 'email',
};
