import { COMPLETION_EVENT_KINDS } from '../../src/domain/changeEvent';
import type { ListDatabase, Observer } from '../../src/services/server';
import type { FakeNetwork } from './fakeNetwork';
import type { FakeServer } from './fakeServer';

/** One device's view of `server`, through `network`. */
export function createFakeDatabase(server: FakeServer, network: FakeNetwork): ListDatabase {
  const reconnectHandlers = new Set<() => void>();

  /** Calls `emit` asynchronously after each change. `isFirst` is true once per connection. */
  function subscribeToServer(emit: (isFirst: boolean) => void) {
    let isActive = true;
    let isFirst = true;
    function scheduleEmit() {
      void Promise.resolve().then(() => {
        if (!isActive || !network.canReachServer()) return;
        const wasFirst = isFirst;
        isFirst = false;
        emit(wasFirst);
      });
    }
    function reconnect() {
      isFirst = true;
      scheduleEmit();
    }
    const unsubscribe = server.subscribeToChanges(scheduleEmit);
    reconnectHandlers.add(reconnect);
    scheduleEmit();
    return () => {
      isActive = false;
      unsubscribe();
      reconnectHandlers.delete(reconnect);
    };
  }

  function subscribeToValue<Value>(getValue: () => Value, observer: Observer<Value>) {
    let lastValue: Value;
    return subscribeToServer((isFirst) => {
      if (!isFirst && getValue() === lastValue) return;
      lastValue = getValue();
      observer.onValue(lastValue);
    });
  }

  function subscribeToRecords<Value>(getRecords: () => Value[], observer: Observer<Value[]>) {
    const emittedRecords = new Set<Value>();
    return subscribeToServer((isFirst) => {
      const records = getRecords().filter((record) => !emittedRecords.has(record));
      for (const record of records) emittedRecords.add(record);
      if (isFirst || records.length > 0) observer.onValue(records);
    });
  }

  function getTasks(listId: string) {
    return [...server.getList(listId).tasks.values()];
  }

  function getCompletionEvents(listId: string, sinceMs: number) {
    return [...server.getList(listId).events.values()].filter(
      (event) => COMPLETION_EVENT_KINDS.includes(event.kind) && event.syncedAt > sinceMs,
    );
  }

  return {
    commitOperation: (scope, operation) =>
      network.sendRequest(() => server.commitOperation(scope, operation)),
    loadList: (scope, sinceMs) =>
      network.sendRequest(() => ({
        tasks: getTasks(scope.listId).filter(
          (task) => task.status === 'open' || task.syncedAt > sinceMs,
        ),
        events: getCompletionEvents(scope.listId, sinceMs),
        partner: server.findPartner(scope),
      })),
    subscribeToTasks: (listId, sinceMs, observer) =>
      subscribeToRecords(
        () => getTasks(listId).filter((task) => task.syncedAt > sinceMs),
        observer,
      ),
    subscribeToCompletionEvents: (listId, sinceMs, observer) =>
      subscribeToRecords(() => getCompletionEvents(listId, sinceMs), observer),
    subscribeToMember: (memberId, observer) =>
      subscribeToValue(() => server.members.get(memberId) ?? null, observer),
    subscribeToPartner: (scope, observer) =>
      subscribeToValue(() => server.findPartner(scope), observer),
    updateProfile: (memberId, changes) =>
      network.sendRequest(() => void server.writeMember(memberId, changes)),
    async reconnect() {
      for (const handler of reconnectHandlers) handler();
    },
  };
}
