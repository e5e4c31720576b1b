import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { addEventListener } from 'expo-linking';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import type { ProviderName } from '../../domain/account/account';
import { SECOND_MS } from '../../domain/dates/time';
import { APP_URL_PREFIX } from '../../domain/links';
import { ServerError } from '../../domain/serverError';
import type { IdentityProvider } from '../account';
import {
  buildAuthorizationUrl,
  parseAuthorizationResponse,
  type AuthorizationRequest,
} from './authorizationRequest';
import type { BuildConfig } from './buildConfig';

/** The page at `<linkOrigin>/sign-in` forwards the provider's response to this URL, as a query. */
const RESPONSE_URL = `${APP_URL_PREFIX}sign-in`;
/** Android reports `dismiss` when the app resumes, which can precede the link of a success. */
export const LATE_LINK_TIMEOUT_MS = SECOND_MS;

/** The SDK's `revokeAccessToken` calls this endpoint too, but cannot send an authorization code. */
const REVOKE_TOKEN_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';
const REVOKE_TIMEOUT_MS = 30 * SECOND_MS;

type ProviderConfig = Pick<
  BuildConfig,
  'linkOrigin' | 'appleServicesId' | 'googleWebClientId' | 'firebaseOptions'
>;

/** Opens `authorizationUrl`, and resolves to the response URL, or to null if the user closes it. */
async function openSignInPage(authorizationUrl: string): Promise<string | null> {
  let linkUrl: string | null = null;
  const subscription = addEventListener('url', ({ url }) => {
    if (url.startsWith(RESPONSE_URL)) linkUrl = url;
  });
  try {
    const result = await openAuthSessionAsync(authorizationUrl, RESPONSE_URL);
    if (result.type === 'success') return result.url;
    if (result.type === WebBrowserResultType.DISMISS) {
      await new Promise((resolve) => setTimeout(resolve, LATE_LINK_TIMEOUT_MS));
    }
    return linkUrl;
  } finally {
    subscription.remove();
  }
}

async function postRevocation(apiKey: string, body: object): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REVOKE_TIMEOUT_MS);
  try {
    return await fetch(`${REVOKE_TOKEN_URL}?key=${apiKey}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
  } catch {
    throw new ServerError({ code: 'unreachable' }, 'accounts:revokeToken sent no response');
  } finally {
    clearTimeout(timer);
  }
}

/** Signs in with Apple and Google in the system's browser. */
export function createIdentityProvider(config: ProviderConfig): IdentityProvider {
  const redirectUri = `${config.linkOrigin}/sign-in`;

  async function createRequest(provider: ProviderName): Promise<AuthorizationRequest> {
    const rawNonce = randomUUID();
    return {
      provider,
      clientId: provider === 'apple' ? config.appleServicesId : config.googleWebClientId,
      redirectUri,
      state: randomUUID(),
      rawNonce,
      hashedNonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    };
  }

  return {
    async requestCredential(provider) {
      const request = await createRequest(provider);
      const responseUrl = await openSignInPage(buildAuthorizationUrl(request));
      return responseUrl === null ? null : parseAuthorizationResponse(responseUrl, request);
    },

    async revokeAppleToken({ authorizationCode }, firebaseIdToken) {
      const response = await postRevocation(config.firebaseOptions.apiKey, {
        providerId: 'apple.com',
        tokenType: 'CODE',
        token: authorizationCode,
        idToken: firebaseIdToken,
        redirectUri,
      });
      if (!response.ok) throw new Error(`accounts:revokeToken failed with HTTP ${response.status}`);
    },
  };
}
