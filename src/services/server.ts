import type { Account } from '../domain/account/account';
import type { Member, MemberProfile } from '../domain/members/member';
import type {
  CreateInviteRequest,
  Invite,
  InvitePreview,
  InvitePreviewRequest,
  JoinListRequest,
  LeaveListRequest,
} from '../domain/members/membershipRequests';
import type { ChangeEvent } from '../domain/tasks/changeEvent';
import type { Operation } from '../domain/tasks/operation';
import type { Task } from '../domain/tasks/task';
import type { Unsubscribe } from './platform';

// Every method in this file rejects, or calls `onError`, with a ServerError.

/** The member and list that a queue, a cache and their cursors belong to. */
export interface Scope {
  memberId: string;
  listId: string;
}

export interface Observer<Value> {
  onValue(value: Value): void;
  /** The subscription has ended. */
  onError(error: unknown): void;
}

export interface MemberObserver extends Observer<Member | null> {
  /** The connection has dropped. `onValue` is called again when it returns. */
  onDisconnect(): void;
}

export interface ListRecords {
  tasks: Task[];
  events: ChangeEvent[];
}

export interface LoadedList extends ListRecords {
  partner: Member | null;
}

export interface CommitResult {
  /** The task as the transaction left it, or null if it does not exist. */
  task: Task | null;
  /** The operation's event, new or from an earlier attempt. Null if the operation had no effect. */
  event: ChangeEvent | null;
}

/** Subscriptions emit server data only, and report and omit a document that fails to parse. */
export interface ListDatabase {
  /** Applies `operation` to the current task in one transaction, at most once. */
  commitOperation(scope: Scope, operation: Operation): Promise<CommitResult>;
  /** Reads every open task, plus the tasks and completion history synced after `sinceMs`. */
  loadList(scope: Scope, sinceMs: number): Promise<LoadedList>;
  /** Emits the tasks synced after `sinceMs`, even if there are none, then each batch of changes. */
  subscribeToTasks(listId: string, sinceMs: number, observer: Observer<Task[]>): Unsubscribe;
  /** Like `subscribeToTasks`, for the `completed` and `uncompleted` events. */
  subscribeToCompletionEvents(
    listId: string,
    sinceMs: number,
    observer: Observer<ChangeEvent[]>,
  ): Unsubscribe;
  /** Emits the member document, or null if it does not exist. */
  subscribeToMember(memberId: string, observer: MemberObserver): Unsubscribe;
  /** Emits the other member of the list, or null while there is none. */
  subscribeToPartner(scope: Scope, observer: Observer<Member | null>): Unsubscribe;
  updateProfile(memberId: string, changes: Partial<MemberProfile>): Promise<void>;
  /** Reopens the listeners' connection without waiting for the SDK's backoff. */
  reconnect(): Promise<void>;
}

/** The callable functions for membership. A returned member is the caller's current document. */
export interface MembershipApi {
  ensureMembership(): Promise<Member>;
  createInvite(request: CreateInviteRequest): Promise<Invite>;
  getInvitePreview(request: InvitePreviewRequest): Promise<InvitePreview>;
  joinList(request: JoinListRequest): Promise<Member>;
  leaveList(request: LeaveListRequest): Promise<Member>;
}

export interface AuthUser {
  /** Also the member id. */
  id: string;
  /** Null until the account is saved. */
  account: Account | null;
}

export interface AuthService {
  /** Emits the stored user once it is restored, or null, and then every change. */
  subscribeToUser(handler: (user: AuthUser | null) => void): Unsubscribe;
  signInAnonymously(): Promise<AuthUser>;
  signOut(): Promise<void>;
}
