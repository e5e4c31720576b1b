/** The SVG paths of the app's mark, in a 120 × 80 view box. */
export const BRAND_MARK_PATHS = {
  overlap: 'M60 6.53a38 38 0 0 1 0 66.94a38 38 0 0 1 0-66.94z',
  check: 'M50 41l7.5 7.5L70.5 32',
};
