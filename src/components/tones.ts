/** A tone is the name of a foreground color. Its container color is the background. */
export type Tone = 'accent' | 'warning' | 'danger';

export const TONE_BACKGROUND_CLASSES: Record<Tone, string> = {
  accent: 'bg-accentContainer',
  warning: 'bg-warningContainer',
  danger: 'bg-dangerContainer',
};
