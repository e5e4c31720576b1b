import { runInNewContext } from 'node:vm';

import { SIGN_IN_PAGE } from './signInPage';

const ANDROID_SUFFIX = '#Intent;scheme=eitherway;package=app.eitherway;end';

function runPageScript(userAgent, hash) {
  const button = { href: '' };
  const location = { hash, pathname: '/sign-in', replace: jest.fn() };
  runInNewContext(SIGN_IN_PAGE.script, {
    URLSearchParams,
    location,
    navigator: { userAgent },
    history: { replaceState: jest.fn() },
    document: { getElementById: () => button },
  });
  return { button, location };
}

test('redirects an iPhone to the app with the response as a query', () => {
  const { location } = runPageScript('iPhone', '#state=1&id_token=a.b');

  expect(location.replace).toHaveBeenCalledWith('eitherway://sign-in?state=1&id_token=a.b');
});

test('points Continue at the Android package', () => {
  const { button } = runPageScript('Linux; Android 16', '#state=1');

  expect(button.href).toBe(`intent://sign-in?state=1${ANDROID_SUFFIX}`);
});

test('encodes a fragment that names another package', () => {
  const { button } = runPageScript('Linux; Android 16', '#a=#Intent;package=other;end');

  expect(button.href).toBe(`intent://sign-in?a=%23Intent%3Bpackage%3Dother%3Bend${ANDROID_SUFFIX}`);
});
