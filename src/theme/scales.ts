// Lengths are in px. tailwind.config.js turns them into classes such as `px-gutter`,
// `rounded-row` and `min-h-button`.

export const SPACING = { gutter: 20, card: 16, rowGap: 8, section: 18 };

export const RADII = { iconButton: 14, field: 16, button: 18, row: 20, card: 24, sheet: 32 };

export const SIZES = { chip: 44, touchTarget: 48, button: 52, row: 56, tabBar: 66 };

export const DURATIONS_MS = { short: 160, medium: 260 };
