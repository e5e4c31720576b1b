import type {
  InvitePreview,
  InvitePreviewRequest,
} from '../../../src/domain/members/membershipRequests';
import type { Caller } from '../callable';
import { runInTransaction, type DatabaseDependencies } from '../transactionContext';
import { limitFailedCodes, validateInvite } from './inviteValidation';
import { readMember } from './memberDocuments';

/** Returns whose list `code` joins. It refuses a code for the same reasons as `joinList`. */
export function getInvitePreview(
  dependencies: DatabaseDependencies,
  caller: Caller,
  { code }: InvitePreviewRequest,
): Promise<InvitePreview> {
  return limitFailedCodes(dependencies, caller, () =>
    runInTransaction(dependencies, async (context) => {
      const { invite } = await validateInvite(context, caller.userId, code);
      const inviter = await readMember(context, invite.createdBy);
      return { inviterName: inviter.displayName };
    }),
  );
}
