import type { AccountIntent, ProviderName, SignInMethod } from '../../domain/account/account';
import type { VerifyEmailCodeRequest } from '../../domain/account/accountRequests';
import { SECOND_MS } from '../../domain/dates/time';
import type { MergeStrategy } from '../../domain/members/membershipRequests';
import { ServerError } from '../../domain/serverError';
import type { PendingSignIn, ProviderCredential } from '../../services/account';
import type { ListState } from '../../store/listState';
import { selectAuthorizedScope, selectHasLostCredentials } from '../../store/syncSelectors';
import { selectOpenTasks } from '../../store/taskSelectors';
import { waitForState } from '../timeout';
import {
  awaitOptionalRequest,
  continueOnNewList,
  switchAccount,
  type AccountContext,
} from './accountSession';

// The flows that save an account or sign in to one.

const MEMBER_TIMEOUT_MS = 15 * SECOND_MS;

/** The identity of a save has another account, or that of a sign-in has none. */
export interface IdentityPrompt {
  kind: 'alreadyInUse' | 'noAccount';
  method: SignInMethod;
  resumeFlow(): Promise<SignInResult>;
}

/** Signing in replaces a list that has tasks or a partner. */
export interface ListPrompt {
  kind: 'listInUse';
  openTaskCount: number;
  /** The partner who stays behind on the list, if the device's member leaves one. */
  partnerName: string | null;
  resumeFlow(mergeStrategy: MergeStrategy): Promise<SignInResult>;
}

/** A flow that waits for the user's decision. Nothing changes until `resumeFlow` is called. */
export type SignInPrompt = IdentityPrompt | ListPrompt;

export type SignInResult = { kind: 'saved' | 'signedIn' | 'cancelled' } | SignInPrompt;

function selectIsListInUse({ session, tasks }: ListState): boolean {
  return session.partner !== null || [...tasks.values()].some((task) => task.status !== 'deleted');
}

function hasLostCredentials({ client }: AccountContext): boolean {
  return selectHasLostCredentials(client.listStore.getState());
}

/** Waits for the sync engine to create the member, which a first launch offline lacks. */
async function waitForMember({ client }: AccountContext): Promise<void> {
  function hasMember(state: ListState): boolean {
    return selectAuthorizedScope(state) !== null;
  }

  const state = client.listStore.getState();
  if (hasMember(state)) return;
  client.sync.retryNow();
  const timeoutMs = state.isNetworkConnected ? MEMBER_TIMEOUT_MS : 0;
  if (await waitForState(client.listStore, hasMember, timeoutMs)) return;
  throw new ServerError({ code: 'unreachable' }, `No member after ${timeoutMs} ms`);
}

async function prepareSave(context: AccountContext): Promise<void> {
  if (hasLostCredentials(context)) await continueOnNewList(context);
  await waitForMember(context);
}

async function finishSave(context: AccountContext): Promise<SignInResult> {
  // This sets the member's `accountId`. Signing in depends only on the uid.
  await awaitOptionalRequest(context, context.services.membershipApi.ensureMembership());
  return { kind: 'saved' };
}

async function finishSignIn(
  context: AccountContext,
  pendingSignIn: PendingSignIn,
): Promise<SignInResult> {
  async function resumeFlow(mergeStrategy: MergeStrategy): Promise<SignInResult> {
    await switchAccount(context, pendingSignIn, mergeStrategy);
    return { kind: 'signedIn' };
  }

  const state = context.client.listStore.getState();
  if (state.session.member?.id === pendingSignIn.userId) {
    await context.client.sync.runWhileStopped(pendingSignIn.activateUser);
    return { kind: 'signedIn' };
  }
  // `merge` keeps a task that the user adds while the switch waits for the server.
  if (!selectIsListInUse(state)) return resumeFlow('merge');
  const partner = selectHasLostCredentials(state) ? null : state.session.partner;
  return {
    kind: 'listInUse',
    openTaskCount: selectOpenTasks(state).length,
    partnerName: partner?.displayName ?? null,
    resumeFlow,
  };
}

async function submitCredential(
  context: AccountContext,
  credential: ProviderCredential,
  intent: AccountIntent,
): Promise<SignInResult> {
  const { accountApi } = context.services;
  const method = credential.provider;

  /** An Apple credential is single-use, so Apple's page opens again. */
  function resubmitCredential(nextIntent: AccountIntent): Promise<SignInResult> {
    return method === 'apple'
      ? continueWithProvider(context, method, nextIntent)
      : submitCredential(context, credential, nextIntent);
  }

  if (intent === 'save') {
    await prepareSave(context);
    if ((await accountApi.linkCredential(credential)) === 'linked') return finishSave(context);
    return { kind: 'alreadyInUse', method, resumeFlow: () => resubmitCredential('signIn') };
  }
  const pendingSignIn = await accountApi.findAccount(credential);
  if (pendingSignIn) return finishSignIn(context, pendingSignIn);
  return { kind: 'noAccount', method, resumeFlow: () => resubmitCredential('save') };
}

export async function continueWithProvider(
  context: AccountContext,
  provider: ProviderName,
  intent: AccountIntent,
): Promise<SignInResult> {
  if (!hasLostCredentials(context)) await waitForMember(context);
  const credential = await context.services.identityProvider.requestCredential(provider);
  return credential ? submitCredential(context, credential, intent) : { kind: 'cancelled' };
}

export async function requestEmailCode(context: AccountContext, email: string): Promise<void> {
  const { client, services } = context;
  if (!hasLostCredentials(context)) {
    await waitForMember(context);
  } else if (client.listStore.getState().user === null) {
    // A code belongs to the user who requests it. Auth may still hold a user that has been deleted.
    await services.auth.signOut();
    await services.auth.signInAnonymously();
  }
  await services.accountApi.requestEmailCode({ email });
}

export async function submitEmailCode(
  context: AccountContext,
  request: VerifyEmailCodeRequest,
): Promise<SignInResult> {
  const { client, services } = context;
  if (request.intent === 'save') await prepareSave(context);
  const pendingSignIn = await services.accountApi.verifyEmailCode(request);
  if (pendingSignIn === null) {
    return {
      kind: 'noAccount',
      method: 'email',
      resumeFlow: () => submitEmailCode(context, { ...request, intent: 'save' }),
    };
  }
  if (request.intent === 'signIn') return finishSignIn(context, pendingSignIn);
  if (pendingSignIn.userId !== client.listStore.getState().session.member?.id) {
    return {
      kind: 'alreadyInUse',
      method: 'email',
      resumeFlow: () => finishSignIn(context, pendingSignIn),
    };
  }
  // Attaching the address revoked the anonymous user's refresh token.
  await pendingSignIn.activateUser();
  return finishSave(context);
}
