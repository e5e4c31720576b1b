import { randomInt } from 'node:crypto';

import { DAY_MS } from '../../../src/domain/dates/time';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_MS,
} from '../../../src/domain/members/inviteCode';
import type { CreateInviteRequest, Invite } from '../../../src/domain/members/membershipRequests';
import { ServerError } from '../../../src/domain/serverError';
import { getInviteCollection } from '../references';
import {
  runInTransaction,
  type DatabaseDependencies,
  type TransactionContext,
} from '../transactionContext';
import { deleteInvites, findInvite, readListInvites, type InviteDocument } from './inviteDocuments';
import { isListFull, readMembership } from './memberDocuments';

/** For this long after its expiry, a code is reported as expired instead of invalid. */
const EXPIRED_INVITE_RETENTION_MS = 30 * DAY_MS;

function createRandomInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

async function findUnusedCode(context: TransactionContext): Promise<string> {
  const code = createRandomInviteCode();
  return (await findInvite(context, code)) === null ? code : findUnusedCode(context);
}

/** Returns the live invite to the list of `memberId`, or a new one that revokes it. */
export function createInvite(
  dependencies: DatabaseDependencies,
  memberId: string,
  { shouldRegenerateCode }: CreateInviteRequest,
): Promise<Invite> {
  return runInTransaction(dependencies, async (context) => {
    const { firestore, transaction, nowMs } = context;
    const { list } = await readMembership(context, memberId);
    if (isListFull(list)) throw new ServerError({ code: 'listFull' }, `List ${list.id} is full`);

    const invites = await readListInvites(context, list.id);
    const liveInvite = invites.find((invite) => invite.usedAt === null && invite.expiresAt > nowMs);
    if (liveInvite && !shouldRegenerateCode) {
      return { code: liveInvite.code, expiresAt: liveInvite.expiresAt };
    }

    const code = await findUnusedCode(context);
    const expiresAt = nowMs + INVITE_LIFETIME_MS;
    const invite: InviteDocument = {
      code,
      listId: list.id,
      createdBy: memberId,
      expiresAt,
      usedAt: null,
      purgeAt: expiresAt + EXPIRED_INVITE_RETENTION_MS,
    };
    if (liveInvite) deleteInvites(context, [liveInvite]);
    transaction.create(getInviteCollection(firestore).doc(code), invite);
    return { code, expiresAt };
  });
}
