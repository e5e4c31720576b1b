import { APP_URL_PREFIX } from '../../../src/domain/links';
import { BUNDLE_ID } from './linkSettings';
import { renderPageHeader, type Page } from './pageLayout';

const APP_SCHEME = APP_URL_PREFIX.replace('://', '');

// The provider's response is in the fragment, so the server never sees it. The target is fixed, and
// on Android names our package, because any app can register the scheme. Chrome blocks a scripted
// redirect to an app, hence the button.
const FORWARDING_SCRIPT = `
const query = new URLSearchParams(location.hash.slice(1)).toString();
const isAndroid = /Android|Linux/.test(navigator.userAgent);
const target = isAndroid
  ? 'intent://sign-in?' + query + '#Intent;scheme=${APP_SCHEME};package=${BUNDLE_ID};end'
  : '${APP_URL_PREFIX}sign-in?' + query;
document.getElementById('continue').href = target;
history.replaceState(null, '', location.pathname);
if (!isAndroid) location.replace(target);
`;

export const SIGN_IN_PAGE: Page = {
  title: 'Sign in to Eitherway',
  body: `
${renderPageHeader('Almost there', 'Go back to Eitherway to finish signing in.')}
<a id="continue" class="button primary" href="${APP_URL_PREFIX}">Continue</a>`,
  script: FORWARDING_SCRIPT,
};
