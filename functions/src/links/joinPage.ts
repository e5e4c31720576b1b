import { APP_URL_PREFIX } from '../../../src/domain/links';
import { spellInviteCode } from '../../../src/domain/members/inviteCode';
import { BUNDLE_ID, type LinkSettings } from './linkSettings';
import { renderPageHeader, type Page } from './pageLayout';

/** Shows the well-formed `code` without looking it up, so the page reveals nothing about a list. */
export function createJoinPage(code: string, { appStoreId }: LinkSettings): Page {
  const codeTiles = [...code].map((character) => `<span>${character}</span>`).join('');
  return {
    title: 'Join my list on Eitherway',
    body: `
${renderPageHeader('You’re invited', 'Share one chore list, just the two of you.')}
<section class="card">
  <h2 class="label">Your code</h2>
  <div class="code" role="img" aria-label="${spellInviteCode(code)}">${codeTiles}</div>
  <a class="button primary" href="${APP_URL_PREFIX}join/${code}">Open in Eitherway</a>
</section>
<section class="card">
  <h2 class="label">Don’t have the app yet?</h2>
  <p>Install it, tap “Have a code?” and enter the code above.</p>
  <div class="buttons">
    <a class="button" href="https://apps.apple.com/app/id${appStoreId}">App Store</a>
    <a class="button" href="https://play.google.com/store/apps/details?id=${BUNDLE_ID}">Google Play</a>
  </div>
</section>
<footer><a href="../privacy">Privacy</a></footer>`,
  };
}

export const NOT_FOUND_PAGE: Page = {
  title: 'Eitherway',
  body: renderPageHeader(
    'Nothing here',
    'If you followed an invite, part of the link may be missing. Ask for it again.',
  ),
};
