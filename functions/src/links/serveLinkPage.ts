import { createHash } from 'node:crypto';

import { onRequest, type HttpsFunction } from 'firebase-functions/https';

import { inviteCodeInputSchema } from '../../../src/domain/members/inviteCode';
import { createAppleAssociation, createAssetLinks } from './associationFiles';
import { createJoinPage, NOT_FOUND_PAGE } from './joinPage';
import type { LinkDependencies, LinkSettings } from './linkSettings';
import { renderPage, type Page } from './pageLayout';
import { createPrivacyPage } from './privacyPage';
import { SIGN_IN_PAGE } from './signInPage';

type Response = Parameters<HttpsFunction>[1];

const FONT_MODULES = new Map([
  ['outfit-regular.ttf', '@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf'],
  ['outfit-bold.ttf', '@expo-google-fonts/outfit/700Bold/Outfit_700Bold.ttf'],
]);

function findPage(path: string, settings: LinkSettings): Page | null {
  if (path === '/sign-in') return SIGN_IN_PAGE;
  if (path === '/privacy') return createPrivacyPage(settings);
  if (!path.startsWith('/join/')) return null;
  const code = inviteCodeInputSchema.safeParse(path.slice('/join/'.length)).data;
  return code === undefined ? null : createJoinPage(code, settings);
}

function sendPage(response: Response, page: Page): void {
  const scriptHash = createHash('sha256')
    .update(page.script ?? '')
    .digest('base64');
  const policy = `default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; img-src data:; script-src 'sha256-${scriptHash}'; frame-ancestors 'none'`;
  response.set({
    'Content-Security-Policy': policy,
    'Referrer-Policy': 'no-referrer',
    'X-Robots-Tag': 'noindex',
  });
  response.send(renderPage(page));
}

/** Serves everything at the link origin: the pages, their fonts and the two association files. */
export function createLinkFunction({ getLinkSettings }: LinkDependencies): HttpsFunction {
  return onRequest(({ path }, response) => {
    const settings = getLinkSettings();
    const fontModule = FONT_MODULES.get(path.split('/').at(-1) ?? '');
    if (fontModule) {
      response.sendFile(require.resolve(fontModule), { maxAge: '30d' });
    } else if (path === '/.well-known/apple-app-site-association') {
      response.json(createAppleAssociation(settings));
    } else if (path === '/.well-known/assetlinks.json') {
      response.json(createAssetLinks(settings));
    } else {
      const page = findPage(path, settings);
      sendPage(response.status(page ? 200 : 404), page ?? NOT_FOUND_PAGE);
    }
  });
}
