import { z } from 'zod';

import type { ProviderName } from '../../domain/account/account';
import type { ProviderCredential } from '../account';

/** One OpenID Connect request to Apple or Google. */
export interface AuthorizationRequest {
  provider: ProviderName;
  clientId: string;
  redirectUri: string;
  state: string;
  rawNonce: string;
  /** The hexadecimal SHA-256 of `rawNonce`. */
  hashedNonce: string;
}

const ENDPOINTS: Record<ProviderName, { url: string; parameters: Record<string, string> }> = {
  // With any scope, Apple answers by POST, which a static redirect page cannot read.
  apple: {
    url: 'https://appleid.apple.com/auth/authorize',
    parameters: { response_type: 'code id_token', response_mode: 'fragment' },
  },
  google: {
    url: 'https://accounts.google.com/o/oauth2/v2/auth',
    parameters: { response_type: 'id_token', scope: 'openid email', prompt: 'select_account' },
  },
};

const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

const idTokenClaimsSchema = z.object({ nonce: z.string() });

export function buildAuthorizationUrl(request: AuthorizationRequest): string {
  const { url, parameters } = ENDPOINTS[request.provider];
  const query = new URLSearchParams({
    ...parameters,
    client_id: request.clientId,
    redirect_uri: request.redirectUri,
    state: request.state,
    nonce: request.hashedNonce,
  });
  // Apple documents only %20 as the encoding of a space.
  return `${url}?${query.toString().replaceAll('+', '%20')}`;
}

/** Returns null for a malformed `idToken`. Firebase verifies the signature. */
function readNonceClaim(idToken: string): string | null {
  const payload = idToken.split('.')[1] ?? '';
  const base64 = payload
    .replaceAll('-', '+')
    .replaceAll('_', '/')
    .padEnd(Math.ceil(payload.length / 4) * 4, '=');
  try {
    return idTokenClaimsSchema.parse(JSON.parse(atob(base64))).nonce;
  } catch {
    return null;
  }
}

/** Returns null for a cancellation. Throws unless `responseUrl` is the answer to `request`. */
export function parseAuthorizationResponse(
  responseUrl: string,
  { provider, state, rawNonce, hashedNonce }: AuthorizationRequest,
): ProviderCredential | null {
  const parameters = new URL(responseUrl).searchParams;
  const error = parameters.get('error');
  if (error !== null && CANCELLATION_ERRORS.includes(error)) return null;
  if (parameters.get('state') !== state) {
    throw new Error(`The state of the ${provider} response does not match the request`);
  }
  if (error !== null) throw new Error(`The ${provider} authorization failed with ${error}`);

  const idToken = parameters.get('id_token') ?? '';
  if (readNonceClaim(idToken) !== hashedNonce) {
    throw new Error(`The nonce of the ${provider} id_token does not match the request`);
  }
  return { provider, idToken, rawNonce, authorizationCode: parameters.get('code') };
}
