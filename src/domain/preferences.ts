import { z } from 'zod';

const colorIndexSchema = z.int().min(0).max(5);
const widgetFilterSchema = z.enum(['all', 'mine', 'theirs']);

/** Choices that stay on the device. A missing or invalid field takes its default. */
export const preferencesSchema = z.object({
  myColorIndex: colorIndexSchema.catch(0),
  partnerColorIndex: colorIndexSchema.catch(1),
  themeIndex: z.int().min(0).max(4).catch(0),
  mode: z.enum(['light', 'dark', 'system']).catch('system'),
  /** The filter of each placed widget, by widget id. */
  widgetFilters: z.record(z.string(), widgetFilterSchema).catch({}),
  isReminderEnabled: z.boolean().catch(false),
  reminderHour: z.int().min(0).max(23).catch(9),
  hasAnsweredNotificationPrompt: z.boolean().catch(false),
  hasDismissedSaveSuggestion: z.boolean().catch(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type WidgetFilter = z.infer<typeof widgetFilterSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
