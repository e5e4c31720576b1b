import { createHash } from 'node:crypto';

import { addEventListener } from 'expo-linking';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { createFakeCredential } from '../../../dev/testLogins';
import { createIdentityProvider, LATE_LINK_TIMEOUT_MS } from './identityProvider';

jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
  };
});
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(() => ({ remove: jest.fn() })) }));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

const identityProvider = createIdentityProvider({
  linkOrigin: 'https://eitherway.example',
  appleServicesId: 'apple-client',
  googleWebClientId: 'google-client',
  firebaseOptions: { apiKey: 'api-key', projectId: 'project', appId: 'app' },
});
const openSession = jest.mocked(openAuthSessionAsync);
const fetchMock = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchMock;
});

function getRequestUrl() {
  return new URL(openSession.mock.lastCall![0]);
}

function createIdToken(nonce: string | null) {
  const payload = Buffer.from(JSON.stringify({ nonce, name: 'Zoë ???>>>' })).toString('base64url');
  return `header.${payload}.signature`;
}

function createResponseUrl(overrides: Record<string, string> = {}) {
  const request = getRequestUrl().searchParams;
  const parameters = {
    state: request.get('state')!,
    id_token: createIdToken(request.get('nonce')),
    ...overrides,
  };
  return `eitherway://sign-in?${new URLSearchParams(parameters)}`;
}

function mockResponse(overrides?: Record<string, string>) {
  openSession.mockImplementation(async () => ({
    type: 'success',
    url: createResponseUrl(overrides),
  }));
}

describe('requestCredential', () => {
  test.each([
    [
      'apple',
      'appleid.apple.com',
      { client_id: 'apple-client', response_type: 'code id_token', response_mode: 'fragment' },
    ],
    [
      'google',
      'accounts.google.com',
      {
        client_id: 'google-client',
        response_type: 'id_token',
        scope: 'openid email',
        prompt: 'select_account',
      },
    ],
  ] as const)('opens the %s authorization page at %s', async (provider, host, parameters) => {
    mockResponse();

    await identityProvider.requestCredential(provider);

    expect(getRequestUrl().host).toBe(host);
    expect(Object.fromEntries(getRequestUrl().searchParams)).toEqual({
      ...parameters,
      redirect_uri: 'https://eitherway.example/sign-in',
      state: expect.any(String),
      nonce: expect.any(String),
    });
  });

  test('sends the SHA-256 of the raw nonce', async () => {
    mockResponse();

    const credential = await identityProvider.requestCredential('apple');

    const expected = createHash('sha256').update(credential!.rawNonce).digest('hex');
    expect(getRequestUrl().searchParams.get('nonce')).toBe(expected);
  });

  test('returns the tokens of the response', async () => {
    mockResponse({ code: 'apple-code' });

    const credential = await identityProvider.requestCredential('apple');

    expect(credential).toMatchObject({
      idToken: createIdToken(getRequestUrl().searchParams.get('nonce')),
      authorizationCode: 'apple-code',
    });
  });

  test.each([
    ['another state', { state: 'other' }, /state/],
    ['another nonce', { id_token: createIdToken('other') }, /nonce/],
    ['no nonce', { id_token: createIdToken(null) }, /nonce/],
    ['a malformed token', { id_token: 'text' }, /nonce/],
    ['an error', { error: 'invalid_client' }, /invalid_client/],
  ])('rejects a response with %s', async (_description, overrides, expected) => {
    mockResponse(overrides);

    await expect(identityProvider.requestCredential('google')).rejects.toThrow(expected);
  });

  test('rejects the replayed response to an earlier request', async () => {
    mockResponse();
    await identityProvider.requestCredential('apple');
    openSession.mockResolvedValue({ type: 'success', url: createResponseUrl() });

    await expect(identityProvider.requestCredential('apple')).rejects.toThrow(/state/);
  });

  test.each(['access_denied', 'user_cancelled_authorize'])('returns null for %s', async (error) => {
    mockResponse({ error });

    expect(await identityProvider.requestCredential('apple')).toBeNull();
  });

  test.each([WebBrowserResultType.CANCEL, WebBrowserResultType.DISMISS])(
    'returns null when the browser reports %s',
    async (type) => {
      openSession.mockResolvedValue({ type });

      const credential = identityProvider.requestCredential('google');
      await jest.advanceTimersByTimeAsync(LATE_LINK_TIMEOUT_MS);

      expect(await credential).toBeNull();
    },
  );

  test('accepts a link that arrives after Android reported a dismissal', async () => {
    openSession.mockResolvedValue({ type: WebBrowserResultType.DISMISS });
    const credential = identityProvider.requestCredential('google');
    await jest.advanceTimersByTimeAsync(LATE_LINK_TIMEOUT_MS / 2);

    jest.mocked(addEventListener).mock.lastCall![1]({ url: createResponseUrl() });
    await jest.advanceTimersByTimeAsync(LATE_LINK_TIMEOUT_MS);

    expect(await credential).toMatchObject({ provider: 'google' });
  });
});

describe('revokeAppleToken', () => {
  function revokeToken() {
    const credential = { ...createFakeCredential('apple', 'maya'), authorizationCode: 'code' };
    return identityProvider.revokeAppleToken(credential, 'id-token');
  }

  test('posts the authorization code with its redirect URI', async () => {
    fetchMock.mockResolvedValue({ ok: true });

    await revokeToken();

    const [url, { body }] = fetchMock.mock.lastCall;
    expect(url).toBe('https://identitytoolkit.googleapis.com/v2/accounts:revokeToken?key=api-key');
    expect(JSON.parse(body)).toEqual({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'code',
      idToken: 'id-token',
      redirectUri: 'https://eitherway.example/sign-in',
    });
  });

  test('rejects when the request is refused', async () => {
    fetchMock.mockResolvedValue({ ok: false, status: 400 });

    await expect(revokeToken()).rejects.toThrow('HTTP 400');
  });

  test('rejects as unreachable without a response', async () => {
    fetchMock.mockRejectedValue(new TypeError('Network request failed'));

    await expect(revokeToken()).rejects.toMatchObject({ details: { code: 'unreachable' } });
  });
});
