import { DELETED_TASK_RETENTION_DAYS, EVENT_RETENTION_DAYS } from '../retention/purge';
import type { LinkSettings } from './linkSettings';
import { renderPageHeader, type Page } from './pageLayout';

export function createPrivacyPage({ supportAddress }: LinkSettings): Page {
  const supportLink = `<a href="mailto:${supportAddress}">${supportAddress}</a>`;
  return {
    title: 'Privacy at Eitherway',
    body: `
${renderPageHeader('Privacy', 'No ads, no tracking, and nothing is sold.')}
<section class="card">
  <h2>What we store</h2>
  <ul>
    <li>Your display name, your tasks, and who changed what and when.</li>
    <li>Your notification choices, and the token that lets us notify your phone.</li>
    <li>If you save your account: your email address, or your Apple or Google identity.</li>
    <li>For about a day, a hash of your network or email address, to stop people guessing codes.</li>
  </ul>
  <p>Your colours and theme stay on your phone.</p>
</section>
<section class="card">
  <h2>Who sees it</h2>
  <ul>
    <li>The one person you share your list with sees your name and the tasks.</li>
    <li>Google’s Firebase stores the data for us.</li>
    <li>Apple or Google delivers your notifications, which contain a name and a task’s title.</li>
    <li>Our mail provider delivers sign-in codes.</li>
    <li>Sentry receives crash reports, without tasks, names or email addresses.</li>
  </ul>
</section>
<section class="card">
  <h2>How long we keep it</h2>
  <p>A deleted task is erased after ${DELETED_TASK_RETENTION_DAYS} days, and the record of each change
  after ${EVENT_RETENTION_DAYS}. The rest stays until you delete your account.</p>
</section>
<section class="card" id="delete">
  <h2>Deleting your account</h2>
  <p>In the app, open Settings, then Account, then Delete account. This erases your name, your
  sign-in and your notification token at once. A partner keeps the shared tasks. If nobody else is on
  the list, it is erased too.</p>
  <p>No longer have the app? Write to ${supportLink} from your account’s address, and we’ll delete it
  for you.</p>
</section>`,
  };
}
