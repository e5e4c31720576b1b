import * as logger from 'firebase-functions/logger';

import { MINUTE_MS } from '../../../src/domain/dates/time';
import type { ListDocument } from '../../../src/domain/documents';
import { inviteCodeInputSchema } from '../../../src/domain/members/inviteCode';
import {
  getServerErrorCode,
  ServerError,
  type ServerErrorCode,
} from '../../../src/domain/serverError';
import type { Caller } from '../callable';
import { consumeRateLimits } from '../rateLimiter';
import type { DatabaseDependencies, TransactionContext } from '../transactionContext';
import { findInvite, type InviteDocument } from './inviteDocuments';
import { isListFull, readList, readMembership, type Membership } from './memberDocuments';

const FAILURE_WINDOW_MS = 15 * MINUTE_MS;
const MAX_FAILURES_PER_MEMBER = 10;
const MAX_FAILURES_PER_ADDRESS = 30;
/** The refusals that are about the code. The others are about the caller's own list. */
const COUNTED_ERROR_CODES: ServerErrorCode[] = ['inviteInvalid', 'inviteExpired', 'listFull'];

export interface ValidatedInvite {
  invite: InviteDocument;
  targetList: ListDocument;
  /** The caller and their current list. */
  membership: Membership;
}

/** Returns the reason to refuse a join, in order of precedence, or null if there is none. */
function getRefusalCode(
  { invite, targetList, membership }: ValidatedInvite,
  nowMs: number,
): ServerErrorCode | null {
  if (invite.createdBy === membership.member.id) return 'inviteOwn';
  // The caller is repeating a join whose response was lost.
  if (membership.list.id === targetList.id) return null;
  if (isListFull(membership.list)) return 'alreadyPaired';
  if (isListFull(targetList)) return 'listFull';
  if (invite.usedAt !== null) return 'inviteInvalid';
  return invite.expiresAt <= nowMs ? 'inviteExpired' : null;
}

/** Reads the invite that `codeText` names, and throws unless `memberId` may join with it. */
export async function validateInvite(
  context: TransactionContext,
  memberId: string,
  codeText: string,
): Promise<ValidatedInvite> {
  const membership = await readMembership(context, memberId);
  const code = inviteCodeInputSchema.safeParse(codeText).data;
  const invite = code === undefined ? null : await findInvite(context, code);
  if (invite === null) throw new ServerError({ code: 'inviteInvalid' }, 'Invite not found');

  const result = { invite, membership, targetList: await readList(context, invite.listId) };
  const refusalCode = getRefusalCode(result, context.nowMs);
  if (refusalCode === null) return result;
  throw new ServerError({ code: refusalCode }, `Invite refused with ${refusalCode}`);
}

/** Runs `tryCode` under the limits on failed codes of `caller`. */
export async function limitFailedCodes<Result>(
  dependencies: DatabaseDependencies,
  { userId, clientAddress }: Caller,
  tryCode: () => Promise<Result>,
): Promise<Result> {
  const windowMs = FAILURE_WINDOW_MS;
  const attempt = await consumeRateLimits(dependencies, [
    { key: `join:member:${userId}`, maxCount: MAX_FAILURES_PER_MEMBER, windowMs },
    { key: `join:address:${clientAddress}`, maxCount: MAX_FAILURES_PER_ADDRESS, windowMs },
  ]);

  /** A failed refund must not turn a committed join into an error. */
  function refundAttempt(): Promise<void> {
    return attempt.refundAttempt().catch((error) => logger.error('Refund failed', error));
  }

  try {
    const result = await tryCode();
    await refundAttempt();
    return result;
  } catch (error) {
    if (!COUNTED_ERROR_CODES.includes(getServerErrorCode(error))) await refundAttempt();
    throw error;
  }
}
