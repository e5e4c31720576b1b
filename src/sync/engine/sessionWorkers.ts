import { SECOND_MS } from '../../domain/dates/time';
import type { Scope } from '../../services/server';
import { acknowledgeProfile, receiveMember, receiveUser } from '../../store/sessionTransitions';
import { selectHasPendingProfile } from '../../store/syncSelectors';
import { applyTimeout } from '../timeout';
import { startRequestWorker } from './requestWorker';
import type { SyncContext, SyncWorker } from './syncWorker';

const PROFILE_TIMEOUT_MS = 15 * SECOND_MS;

/** Creates the anonymous user of a device that has neither a user nor a cached list. */
export function startSignInWorker(context: SyncContext): SyncWorker {
  return startRequestWorker(context, {
    isRequired: (state) => state.user === null && state.session.member === null,
    sendRequest: () => context.services.auth.signInAnonymously(),
    applyResponse: receiveUser,
  });
}

/** Fetches the signed-in user's member document, which the server creates on first use. */
export function startMembershipWorker(context: SyncContext): SyncWorker {
  return startRequestWorker(context, {
    isRequired: (state) => Boolean(state.user) && state.session.member === null,
    sendRequest: () => context.services.membershipApi.ensureMembership(),
    applyResponse: receiveMember,
  });
}

/** Uploads the profile changes that were made on this device. */
export function startProfileWorker(context: SyncContext, scope: Scope): SyncWorker {
  return startRequestWorker(context, {
    isRequired: selectHasPendingProfile,
    async sendRequest({ session: { pendingProfile } }) {
      const update = context.services.database.updateProfile(scope.memberId, pendingProfile);
      await applyTimeout(update, PROFILE_TIMEOUT_MS);
      return pendingProfile;
    },
    applyResponse: acknowledgeProfile,
  });
}
