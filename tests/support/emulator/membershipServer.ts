import { randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import { connectAdmin } from '../../../dev/adminConnection';
import { createListBuilder, type ListBuilder } from '../../../dev/sampleData/listBuilder';
import { writeRecords } from '../../../dev/sampleData/serverRecords';
import { createInvite } from '../../../functions/src/membership/createInvite';
import { ensureMembership } from '../../../functions/src/membership/ensureMembership';
import { getInvitePreview } from '../../../functions/src/membership/getInvitePreview';
import { joinList } from '../../../functions/src/membership/joinList';
import { leaveList } from '../../../functions/src/membership/leaveList';
import {
  eventDocumentSchema,
  getPartnerId,
  listDocumentSchema,
  taskDocumentSchema,
} from '../../../src/domain/documents';
import { memberSchema } from '../../../src/domain/members/member';
import type { MergeStrategy } from '../../../src/domain/members/membershipRequests';
import type { ServerErrorCode } from '../../../src/domain/serverError';

// Runs the membership handlers in this process against the emulators, so that a test controls
// their clock and the client address.

export const { app, auth, firestore } = connectAdmin();

export type ServerMember = Awaited<ReturnType<typeof createServerMember>>;

interface ServerMemberOptions {
  clientAddress?: string;
  database?: Firestore;
}

/** A matcher for `rejects.toMatchObject`. */
export function matchErrorCode(code: ServerErrorCode) {
  return { details: { code } };
}

/** Returns everything stored under the list `listId`. Tasks are sorted by title. */
export async function readListContent(listId: string, database = firestore) {
  const reference = database.doc(`lists/${listId}`);
  const [list, tasks, events, invites] = await Promise.all([
    reference.get(),
    reference.collection('tasks').orderBy('title').get(),
    reference.collection('events').get(),
    database.collection('invites').where('listId', '==', listId).get(),
  ]);
  return {
    list: list.exists ? listDocumentSchema.parse(list.data()) : null,
    tasks: tasks.docs.map((snapshot) => taskDocumentSchema.parse(snapshot.data())),
    events: events.docs.map((snapshot) => eventDocumentSchema.parse(snapshot.data())),
    invites: invites.docs.map((snapshot) => snapshot.data()),
  };
}

/** Creates a member with a solo list and no device. `clock.offsetMs` shifts the time of their calls. */
export async function createServerMember(
  displayName: string,
  { clientAddress = randomUUID(), database = firestore }: ServerMemberOptions = {},
) {
  const clock = { offsetMs: 0 };
  const dependencies = { auth, firestore: database, getNowMs: () => Date.now() + clock.offsetMs };
  const { uid: id } = await auth.createUser({});
  const caller = { userId: id, clientAddress };
  const { listId: firstListId } = await ensureMembership(dependencies, id);
  await database.doc(`members/${id}`).update({ displayName });

  async function readMember() {
    return memberSchema.parse((await database.doc(`members/${id}`).get()).data());
  }

  async function readContent() {
    return readListContent((await readMember()).listId, database);
  }

  async function readTitles() {
    return (await readContent()).tasks.map((task) => task.title);
  }

  /** Adds tasks and completions to the member's current list, and returns them. */
  async function seedRecords(buildList: (builder: ListBuilder) => void) {
    const list = (await readContent()).list!;
    const ids = { listId: list.id, memberId: id, partnerId: getPartnerId(list, id) };
    const builder = createListBuilder({ ...ids, nowMs: Date.now(), timeZone: 'UTC' });
    buildList(builder);
    await writeRecords(database, builder.getRecords());
    return builder.getRecords();
  }

  return {
    id,
    firstListId,
    clock,
    dependencies,
    readMember,
    readContent,
    readTitles,
    seedRecords,
    createInvite: (request = { shouldRegenerateCode: false }) =>
      createInvite(dependencies, id, request),
    getInvitePreview: (code: string) => getInvitePreview(dependencies, caller, { code }),
    joinList: (code: string, mergeStrategy?: MergeStrategy) =>
      joinList(dependencies, caller, { code, mergeStrategy }),
    leaveList: (request = { shouldCopyTasks: false }) => leaveList(dependencies, id, request),
  };
}

/** Creates Maya with a live `code`, and Sam, who has not used it. */
export async function createOpenInvite(options?: ServerMemberOptions) {
  const [maya, sam] = await Promise.all([
    createServerMember('Maya', options),
    createServerMember('Sam', options),
  ]);
  const { code } = await maya.createInvite();
  return { maya, sam, code };
}

/** Creates Maya, and Sam, who has joined her list with `code`. */
export async function createPair() {
  const invitation = await createOpenInvite();
  await invitation.sam.joinList(invitation.code);
  return invitation;
}
