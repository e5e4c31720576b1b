const path = require('node:path');
const defaultTheme = require('tailwindcss/defaultTheme');

const { createTheme } = require('./src/theme/createTheme');
const { RADII, SIZES, SPACING } = require('./src/theme/scales');

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}

function formatPixels(value) {
  return `${value}px`;
}

/** NativeWind's rem is 14 px on phones and 16 px in a browser, so no scale uses rem. */
function convertRemToPixels(length) {
  return length.endsWith('rem') ? formatPixels(parseFloat(length) * 16) : length;
}

const { colors } = createTheme({ themeIndex: 0, myColorIndex: 0, partnerColorIndex: 1 }, 'light');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'App.tsx'), path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  // ThemeProvider selects the mode, so no class depends on the system's media query.
  darkMode: 'class',
  theme: {
    // ThemeVariables defines these variables.
    colors: { transparent: 'transparent', ...mapValues(colors, (_, name) => `var(--${name})`) },
    spacing: {
      ...mapValues(defaultTheme.spacing, convertRemToPixels),
      ...mapValues({ ...SPACING, ...SIZES }, formatPixels),
    },
    borderRadius: {
      ...mapValues(defaultTheme.borderRadius, convertRemToPixels),
      ...mapValues(RADII, formatPixels),
    },
  },
};
