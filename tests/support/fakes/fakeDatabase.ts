import { COMPLETION_EVENT_KINDS } from '../../../src/domain/tasks/changeEvent';
import type { ListDatabase, MemberObserver, Observer } from '../../../src/services/server';
import type { FakeNetwork, ListenerName } from './fakeNetwork';
import type { FakeServer } from './fakeServer';

/** One device's view of `server`, through `network`. */
export function createFakeDatabase(server: FakeServer, network: FakeNetwork): ListDatabase {
  const reconnectHandlers = new Set<() => void>();

  /** Calls `emit` asynchronously after each change. `isFirst` is true once per connection. */
  function subscribeToServer(emit: (isFirst: boolean) => void, listenerName?: ListenerName) {
    let isActive = true;
    let isFirst = true;
    function scheduleEmit() {
      void Promise.resolve().then(() => {
        const isPaused = network.pausedListeners.getValue().some((name) => name === listenerName);
        if (!isActive || isPaused || !network.canReachServer()) return;
        const wasFirst = isFirst;
        isFirst = false;
        emit(wasFirst);
      });
    }
    function reopenConnection() {
      isFirst = true;
      scheduleEmit();
    }
    const subscriptions = [
      server.subscribeToChanges(scheduleEmit),
      network.pausedListeners.subscribe(scheduleEmit),
      network.subscribeToReachability(reopenConnection),
    ];
    reconnectHandlers.add(reopenConnection);
    return () => {
      isActive = false;
      for (const unsubscribe of subscriptions) unsubscribe();
      reconnectHandlers.delete(reopenConnection);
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

  function subscribeToRecords<Value>(
    listenerName: ListenerName,
    getRecords: () => Value[],
    observer: Observer<Value[]>,
  ) {
    const emittedRecords = new Set<Value>();
    return subscribeToServer((isFirst) => {
      const records = getRecords().filter((record) => !emittedRecords.has(record));
      for (const record of records) emittedRecords.add(record);
      if (isFirst || records.length > 0) observer.onValue(records);
    }, listenerName);
  }

  function subscribeToMember(memberId: string, observer: MemberObserver) {
    const unsubscribeFromValue = subscribeToValue(
      () => server.members.get(memberId) ?? null,
      observer,
    );
    const unsubscribeFromReachability = network.subscribeToReachability((isReachable) => {
      if (!isReachable) observer.onDisconnect();
    });
    return () => {
      unsubscribeFromValue();
      unsubscribeFromReachability();
    };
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
        'tasks',
        () => getTasks(listId).filter((task) => task.syncedAt > sinceMs),
        observer,
      ),
    subscribeToCompletionEvents: (listId, sinceMs, observer) =>
      subscribeToRecords('events', () => getCompletionEvents(listId, sinceMs), observer),
    subscribeToMember,
    subscribeToPartner: (scope, observer) =>
      subscribeToValue(() => server.findPartner(scope), observer),
    updateProfile: (memberId, changes) =>
      network.sendRequest(() => void server.writeMember(memberId, changes)),
    async reconnect() {
      for (const handler of reconnectHandlers) handler();
    },
  };
}
