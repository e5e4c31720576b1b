import { getLinkOrigin, LOOPBACK_HOST } from '../../../dev/endpoints';
import { startClient } from '../../support/emulator/emulatorClient';

function fetchPath(path) {
  return fetch(`${getLinkOrigin(LOOPBACK_HOST)}${path}`);
}

async function fetchText(path) {
  return (await fetchPath(path)).text();
}

test.each(['K7MQ4X', 'k7m-q4x', 'K7MQ4X.'])('links /join/%s to the app', async (code) => {
  expect(await fetchText(`/join/${code}`)).toContain('href="eitherway://join/K7MQ4X"');
});

test('serves the same join page for a live code as for an unknown one', async () => {
  const inviter = await startClient('Maya');
  const { code } = await inviter.services.membershipApi.createInvite({});

  const livePage = await fetchText(`/join/${code}`);

  const removeCode = (html) => html.replace(/<div class="code".*|join\/\w{6}/g, '');
  expect(removeCode(livePage)).toBe(removeCode(await fetchText('/join/AAAAAA')));
});

test.each(['/join/', '/join/K7M', '/join/%3Cb%3Ehi', '/other'])(
  'answers %s with 404',
  async (path) => {
    expect((await fetchPath(path)).status).toBe(404);
  },
);

test('associates the join links with the iOS app', async () => {
  const response = await fetchPath('/.well-known/apple-app-site-association');

  expect((await response.json()).applinks.details).toEqual([
    { appIDs: ['DEVTEAM000.app.eitherway'], components: [{ '/': '/join/*' }] },
  ]);
});

test('associates the origin with the Android app', async () => {
  const response = await fetchPath('/.well-known/assetlinks.json');

  expect(await response.json()).toMatchObject([{ target: { package_name: 'app.eitherway' } }]);
});

test('explains deletion on the privacy page', async () => {
  expect(await fetchText('/privacy')).toContain('Settings, then Account, then Delete account');
});

test('serves the font beside a join page', async () => {
  expect((await fetchPath('/join/outfit-bold.ttf')).headers.get('content-type')).toBe('font/ttf');
});
