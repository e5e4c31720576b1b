import { SECOND_MS } from '../../domain/dates/time';
import type {
  CreateInviteRequest,
  Invite,
  InvitePreview,
  JoinListRequest,
  LeaveListRequest,
} from '../../domain/members/membershipRequests';
import { getServerErrorCode, ServerError } from '../../domain/serverError';
import type { SyncServices } from '../../services/services';
import { receiveMember } from '../../store/sessionTransitions';
import { selectHasLostCredentials } from '../../store/syncSelectors';
import { selectOpenTasks } from '../../store/taskSelectors';
import type { Client } from '../client';

export const PUSH_TIMEOUT_MS = 20 * SECOND_MS;

export interface MembershipContext {
  client: Client;
  services: Pick<SyncServices, 'membershipApi'>;
}

/** A valid code that waits for the joiner to choose a merge strategy. */
export interface MergePrompt extends InvitePreview {
  code: string;
  /** Zero if the joiner has only finished tasks. */
  openTaskCount: number;
}

/** Resolves once the server has the member with their name and tasks. Offline, it rejects at once. */
async function pushLocalChanges({ listStore, sync }: Client): Promise<void> {
  const state = listStore.getState();
  if (selectHasLostCredentials(state)) {
    throw new ServerError({ code: 'unauthenticated' }, 'The cached member is not signed in');
  }
  const isSynced = state.isNetworkConnected && (await sync.pushChanges(PUSH_TIMEOUT_MS));
  if (!isSynced) throw new ServerError({ code: 'unreachable' }, 'Local changes were not pushed');
}

export async function fetchInvite(
  { client, services }: MembershipContext,
  request: CreateInviteRequest,
): Promise<Invite> {
  await pushLocalChanges(client);
  return services.membershipApi.createInvite(request);
}

export async function fetchInvitePreview(
  { client, services }: MembershipContext,
  code: string,
): Promise<InvitePreview> {
  await pushLocalChanges(client);
  return services.membershipApi.getInvitePreview({ code });
}

export async function joinList(
  { client, services }: MembershipContext,
  request: JoinListRequest,
): Promise<void> {
  await pushLocalChanges(client);
  await client.sync.runWhileStopped(async () => {
    const member = await services.membershipApi.joinList(request);
    // The queue still holds what the server refused, and what was queued during the request.
    client.listStore.setState((state) => {
      const queue = request.mergeStrategy === 'discard' ? [] : state.queue;
      return receiveMember({ ...state, queue }, member);
    });
  });
}

/** Joins with `code` and resolves to null, unless the member has tasks to merge or discard first. */
export async function requestJoin(
  context: MembershipContext,
  code: string,
): Promise<MergePrompt | null> {
  const openTaskCount = selectOpenTasks(context.client.listStore.getState()).length;
  if (openTaskCount === 0) {
    try {
      await joinList(context, { code });
      return null;
    } catch (error) {
      if (getServerErrorCode(error) !== 'mergeStrategyRequired') throw error;
    }
  }
  return { ...(await fetchInvitePreview(context, code)), code, openTaskCount };
}

export async function leaveList(
  { client, services }: MembershipContext,
  request: LeaveListRequest,
): Promise<void> {
  await pushLocalChanges(client);
  await client.sync.runWhileStopped(async () => {
    const member = await services.membershipApi.leaveList(request);
    client.listStore.setState((state) => receiveMember(state, member));
  });
}
