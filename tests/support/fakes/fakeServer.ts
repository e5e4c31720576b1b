import { DEFAULT_PROFILE, type Member } from '../../../src/domain/members/member';
import { getRequiredEventId } from '../../../src/domain/reducer/completion';
import { planCommit } from '../../../src/domain/reducer/planCommit';
import { ServerError } from '../../../src/domain/serverError';
import type { ChangeEvent } from '../../../src/domain/tasks/changeEvent';
import type { Operation } from '../../../src/domain/tasks/operation';
import type { Task } from '../../../src/domain/tasks/task';
import type { CommitResult, ListRecords, Scope } from '../../../src/services/server';

export type FakeServer = ReturnType<typeof createFakeServer>;

/** An in-memory stand-in for Firestore that any number of fake devices can share. */
export function createFakeServer(getNowMs: () => number = () => Date.now()) {
  const members = new Map<string, Member>();
  const lists = new Map<string, { tasks: Map<string, Task>; events: Map<string, ChangeEvent> }>();
  const changeHandlers = new Set<() => void>();

  function getList(listId: string) {
    const list = lists.get(listId) ?? {
      tasks: new Map<string, Task>(),
      events: new Map<string, ChangeEvent>(),
    };
    lists.set(listId, list);
    return list;
  }

  function emitChange() {
    for (const handler of [...changeHandlers]) handler();
  }

  /** Creates or updates a member. A new member has a solo list unless `changes` names one. */
  function writeMember(id: string, changes: Partial<Member> = {}): Member {
    const defaults = {
      ...DEFAULT_PROFILE,
      id,
      accountId: null,
      listId: `list-of-${id}`,
      joinedAt: getNowMs(),
    };
    const member = { ...defaults, ...members.get(id), ...changes };
    members.set(id, member);
    emitChange();
    return member;
  }

  function writeRecords({ tasks, events }: ListRecords) {
    for (const task of tasks) getList(task.listId).tasks.set(task.id, task);
    for (const event of events) getList(event.listId).events.set(event.id, event);
    emitChange();
  }

  function findPartner({ memberId, listId }: Scope): Member | null {
    return (
      [...members.values()].find((member) => member.listId === listId && member.id !== memberId) ??
      null
    );
  }

  function commitOperation(scope: Scope, operation: Operation): CommitResult {
    if (members.get(scope.memberId)?.listId !== scope.listId) {
      throw new ServerError({ code: 'notMember' }, `${scope.memberId} is not in ${scope.listId}`);
    }
    const { tasks, events } = getList(scope.listId);
    const task = tasks.get(operation.taskId) ?? null;
    const event = events.get(operation.id) ?? null;
    const completionEvent = events.get(getRequiredEventId(task, operation) ?? '') ?? null;
    const context = { ...scope, partnerId: findPartner(scope)?.id ?? null, completionEvent };
    const result = planCommit({ task, event, context }, operation);
    if (result === null) return { task, event };
    const syncedAt = getNowMs();
    writeRecords({
      tasks: [{ ...result.task, syncedAt }],
      events: [{ ...result.event, syncedAt }],
    });
    return result;
  }

  function subscribeToChanges(handler: () => void) {
    changeHandlers.add(handler);
    return () => void changeHandlers.delete(handler);
  }

  return {
    members,
    getList,
    emitChange,
    writeMember,
    writeRecords,
    findPartner,
    commitOperation,
    subscribeToChanges,
  };
}
