import { z } from 'zod';

import { timestampSchema } from '../dates/time';
import { MAX_DISPLAY_NAME_LENGTH } from '../limits';
import { collapseWhitespace } from '../text/whitespace';

/** The name of a member who has not chosen one. */
export const DEFAULT_DISPLAY_NAME = 'Me';

export const displayNameInputSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .min(1, 'Enter your name.')
  .refine(
    (name) => name.length <= MAX_DISPLAY_NAME_LENGTH,
    `A name can have up to ${MAX_DISPLAY_NAME_LENGTH} characters.`,
  )
  .refine(
    (name) => name.toLowerCase() !== DEFAULT_DISPLAY_NAME.toLowerCase(),
    'Use a name that your partner will recognise.',
  );

const notifySettingsSchema = z.object({
  /** The master switch. */
  isEnabled: z.boolean(),
  added: z.boolean(),
  assigned: z.boolean(),
  completed: z.boolean(),
});

/** The fields of a member document that the member writes. The server writes the others. */
export const memberProfileSchema = z.object({
  displayName: z.string().min(1),
  pushSubscriptionId: z.string().nullable(),
  pushPlatform: z.enum(['android', 'ios']).nullable(),
  hasWidget: z.boolean(),
  notify: notifySettingsSchema,
});

export const memberSchema = memberProfileSchema.extend({
  /** The Firebase Auth uid. */
  id: z.string().min(1),
  accountId: z.string().nullable(),
  listId: z.string().min(1),
  joinedAt: timestampSchema,
});

export type NotifySettings = z.infer<typeof notifySettingsSchema>;
export type MemberProfile = z.infer<typeof memberProfileSchema>;
export type Member = z.infer<typeof memberSchema>;

export const DEFAULT_PROFILE: MemberProfile = {
  displayName: DEFAULT_DISPLAY_NAME,
  pushSubscriptionId: null,
  pushPlatform: null,
  hasWidget: false,
  notify: { isEnabled: true, added: true, assigned: true, completed: true },
};
