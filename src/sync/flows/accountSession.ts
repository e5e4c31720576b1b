import { SECOND_MS } from '../../domain/dates/time';
import type { MergeStrategy } from '../../domain/members/membershipRequests';
import { getServerErrorCode } from '../../domain/serverError';
import type { AccountServices, PendingSignIn } from '../../services/account';
import type { PushService } from '../../services/notifications';
import type { SyncServices } from '../../services/services';
import { clearSession, clearSessionKeepingTasks } from '../../store/sessionTransitions';
import { selectHasLostCredentials, selectIsOffline } from '../../store/syncSelectors';
import type { Client } from '../client';
import { applyTimeout } from '../timeout';

// The flows that replace the device's member.

/** How long a flow waits for a request that it can finish without. */
export const OPTIONAL_REQUEST_TIMEOUT_MS = 4 * SECOND_MS;

export interface AccountContext {
  client: Client;
  services: SyncServices & AccountServices & { push: Pick<PushService, 'unregister'> };
}

export type DeletionResult = 'deleted' | 'cancelled' | 'wrongAppleAccount';

/** Waits briefly for `request`. Its failure is at most reported. */
export async function awaitOptionalRequest(
  { services }: AccountContext,
  request: Promise<unknown>,
): Promise<void> {
  try {
    await applyTimeout(request, OPTIONAL_REQUEST_TIMEOUT_MS);
  } catch (error) {
    if (getServerErrorCode(error) !== 'unreachable') services.crashReporter.reportError(error);
  }
}

/** Removes the member from the device. With `merge`, their open tasks stay queued as adds. */
async function removeSession(context: AccountContext, mergeStrategy: MergeStrategy): Promise<void> {
  const { client, services } = context;
  // The member's document may still hold this device's push token.
  await awaitOptionalRequest(context, services.push.unregister());
  client.listStore.setState((state) =>
    mergeStrategy === 'merge'
      ? clearSessionKeepingTasks(state, services.createId)
      : clearSession(state),
  );
  client.preferencesStore.setState({ hasDismissedSaveSuggestion: false });
  await client.waitForWrites();
}

/**
 * Replaces the member with that of `pendingSignIn`. The new user is activated last, so that a launch
 * after an interruption never finds them beside the previous member's queue.
 */
export function switchAccount(
  context: AccountContext,
  pendingSignIn: PendingSignIn,
  mergeStrategy: MergeStrategy,
): Promise<void> {
  const { client, services } = context;
  const { user } = client.listStore.getState();
  return client.sync.runWhileStopped(async () => {
    // Nobody can return to an unsaved account, so it must not stay on a list.
    if (user !== null) await services.accountApi.deleteAccount({ shouldKeepSavedAccount: true });
    await services.auth.signOut();
    await removeSession(context, mergeStrategy);
    client.listStore.setState({ isLoadingList: true });
    await pendingSignIn.activateUser();
  });
}

/** After lost credentials, moves the cached open tasks to a new solo list. */
export function continueOnNewList(context: AccountContext): Promise<void> {
  const { client, services } = context;
  // An anonymous user that an attempt to sign in created becomes the new member.
  const hasAnonymousUser = client.listStore.getState().user?.account === null;
  return client.sync.runWhileStopped(async () => {
    if (!hasAnonymousUser) await services.auth.signOut();
    await removeSession(context, 'merge');
  });
}

/** Clears the device, even offline. The sync engine then starts a new solo list. */
export async function signOut(context: AccountContext): Promise<void> {
  const { client, services } = context;
  client.updateProfile({ pushSubscriptionId: null, pushPlatform: null, hasWidget: false });
  if (!selectIsOffline(client.listStore.getState())) {
    await client.sync.pushChanges(OPTIONAL_REQUEST_TIMEOUT_MS);
  }
  await client.sync.runWhileStopped(async () => {
    await services.auth.signOut();
    await removeSession(context, 'discard');
  });
}

/** Deletes the account, saved or not. The sync engine then starts a new solo list. */
export async function deleteAccount(context: AccountContext): Promise<DeletionResult> {
  const { client, services } = context;
  const state = client.listStore.getState();
  // A retry after a lost response has no user left to reauthenticate.
  if (state.session.account?.method === 'apple' && !selectHasLostCredentials(state)) {
    // Revoking needs an authorization code, and Apple's expire after five minutes.
    const credential = await services.identityProvider.requestCredential('apple');
    if (credential === null) return 'cancelled';
    const firebaseIdToken = await services.accountApi.reauthenticateUser(credential);
    if (firebaseIdToken === null) return 'wrongAppleAccount';
    await services.identityProvider.revokeAppleToken(credential, firebaseIdToken);
  }
  await client.sync.runWhileStopped(async () => {
    await services.accountApi.deleteAccount({});
    await services.auth.signOut();
    await removeSession(context, 'discard');
  });
  return 'deleted';
}
