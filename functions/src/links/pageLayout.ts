import { DEFAULT_PREFERENCES } from '../../../src/domain/preferences';
import { BRAND_MARK_PATHS } from '../../../src/theme/brandMark';
import { createTheme, type ColorScheme } from '../../../src/theme/createTheme';

export interface Page {
  title: string;
  /** Trusted HTML. It never contains text from a request, apart from a validated invite code. */
  body: string;
  script?: string;
}

function formatColorVariables(colorScheme: ColorScheme): string {
  const { colors } = createTheme(DEFAULT_PREFERENCES, colorScheme);
  const declarations = Object.entries(colors).map(([name, color]) => `--${name}: ${color};`);
  return `:root { color-scheme: ${colorScheme}; ${declarations.join(' ')} }`;
}

// The font URLs are relative, because the emulator serves the function under a path prefix.
const STYLESHEET = `
@font-face { font-family: Outfit; src: url(outfit-regular.ttf); font-display: swap; }
@font-face { font-family: Outfit; src: url(outfit-bold.ttf); font-weight: 700; font-display: swap; }
${formatColorVariables('light')}
@media (prefers-color-scheme: dark) { ${formatColorVariables('dark')} }
* { box-sizing: border-box; margin: 0; }
body { display: grid; min-height: 100dvh; padding: 40px 20px; background: var(--background);
  color: var(--textPrimary); font: 17px/24px Outfit, system-ui, sans-serif; }
main { display: grid; gap: 16px; width: 100%; max-width: 440px; margin: auto; overflow-wrap: anywhere; }
header, footer { display: grid; gap: 6px; justify-items: center; text-align: center; }
header { margin-bottom: 8px; text-wrap: balance; }
h1 { margin-top: 14px; font-size: 32px; line-height: 38px; letter-spacing: -0.6px; }
h2 { font-size: 19px; }
p, li { color: var(--textSecondary); }
ul { display: grid; gap: 8px; padding-left: 20px; }
a { color: var(--accent); font-weight: 700; }
footer a { padding: 12px; font-size: 15px; }
.card { display: grid; gap: 12px; padding: 20px; border-radius: 24px; background: var(--surface); }
.label { font-size: 12px; line-height: 16px; letter-spacing: 1.1px; text-transform: uppercase;
  color: var(--textSecondary); }
.code { white-space: nowrap; user-select: all; -webkit-user-select: all; }
.code span { display: inline-block; width: calc((100% - 30px) / 6); border-radius: 14px;
  background: var(--surfaceVariant); font-size: 26px; font-weight: 700; line-height: 58px;
  text-align: center; }
.code span + span { margin-left: 6px; }
.buttons { display: flex; flex-wrap: wrap; gap: 8px; }
.button { flex: 1 0 auto; padding: 14px 16px; border-radius: 18px; background: var(--accentContainer);
  text-align: center; text-decoration: none; }
.button:active { opacity: 0.6; }
.primary { background: var(--accent); color: var(--onAccent); }
`;

const BRAND_MARK = `<svg width="108" height="72" viewBox="0 0 120 80" role="img" aria-label="Eitherway">
<circle cx="42" cy="40" r="38" fill="var(--me)"/><circle cx="78" cy="40" r="38" fill="var(--partner)"/>
<path d="${BRAND_MARK_PATHS.overlap}" fill="var(--surface)"/>
<path d="${BRAND_MARK_PATHS.check}" fill="none" stroke="var(--textPrimary)" stroke-width="5.5"
  stroke-linecap="round" stroke-linejoin="round"/></svg>`;

export function renderPageHeader(heading: string, message: string): string {
  return `<header>${BRAND_MARK}<h1>${heading}</h1><p>${message}</p></header>`;
}

export function renderPage({ title, body, script }: Page): string {
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta property="og:title" content="${title}">
<meta property="og:description" content="One chore list for exactly two people.">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>${STYLESHEET}</style>
</head>
<body><main>${body}</main>${script ? `<script>${script}</script>` : ''}</body>
</html>`;
}
