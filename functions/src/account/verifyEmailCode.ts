import type { Auth } from 'firebase-admin/auth';

import type {
  EmailVerification,
  VerifyEmailCodeRequest,
} from '../../../src/domain/account/accountRequests';
import { attachAddress, findAddressOwnerId } from './accountAddresses';
import { checkCode, type EmailCodeDependencies } from './emailCodes';

/**
 * Exchanges a code for one token of the address's account. For `save`, an address without an account
 * becomes the caller's. For `signIn` it yields no token, and the code stays valid for a `save`.
 */
export async function verifyEmailCode(
  dependencies: EmailCodeDependencies & { auth: Auth },
  userId: string,
  { email, code, intent }: VerifyEmailCodeRequest,
): Promise<EmailVerification> {
  const { auth } = dependencies;
  const ownerId = await findAddressOwnerId(auth, email);
  const shouldIssueToken = ownerId !== null || intent === 'save';
  await checkCode(dependencies, { userId, email, code }, { shouldConsume: shouldIssueToken });
  if (!shouldIssueToken) return { customToken: null };

  // The token comes first, because attaching an address revokes the user's refresh token.
  const customToken = await auth.createCustomToken(ownerId ?? userId);
  if (ownerId === null) await attachAddress(auth, userId, email);
  return { customToken };
}
