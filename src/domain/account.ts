import { z } from 'zod';

/** The sign-in method of a saved account. */
export const accountSchema = z.object({
  method: z.enum(['apple', 'google', 'email']),
  email: z.string().nullable(),
});

export type Account = z.infer<typeof accountSchema>;
