import { DEFAULT_PROFILE } from '../../../src/domain/members/member';
import { TASK_ID, TODAY } from '../../support/fixtures/factories';
import { createCalendarRule } from '../../support/fixtures/repeatRules';
import { createEvent, createSharedList } from './sharedList';

const KINDS = ['added', 'assigned', 'completed'];

function createListWithSwitchOff(name: string) {
  return createSharedList({ notify: { ...DEFAULT_PROFILE.notify, [name]: false } });
}

test.each([
  { kind: 'added', text: 'Sam added Buy milk', taskVersion: 1 },
  { kind: 'assigned', text: 'Sam handed you Buy milk', taskVersion: 2 },
  { kind: 'completed', text: 'Sam finished Buy milk', taskVersion: 2 },
])('sends $kind to the partner, never the actor', async ({ kind, text, taskVersion }) => {
  const list = await createSharedList();

  await list.runHandler(await createEvent(list, kind));

  expect(list.notifier.send.mock.calls).toEqual([
    [list.recipient.id, kind, TASK_ID, { text, taskVersion, isSilent: false }],
  ]);
});

test.each(['edited', 'deleted'])('sends nothing for an event of kind %s', async (kind) => {
  const list = await createSharedList();

  await list.runHandler(await createEvent(list, kind));

  expect(list.notifier.send).not.toHaveBeenCalled();
});

describe('switches', () => {
  test.each(KINDS)('the master switch suppresses %s', async (kind) => {
    const list = await createListWithSwitchOff('isEnabled');

    await list.runHandler(await createEvent(list, kind));

    expect(list.notifier.send).not.toHaveBeenCalled();
  });

  test.each(KINDS)('the switch of %s suppresses it', async (kind) => {
    const list = await createListWithSwitchOff(kind);

    await list.runHandler(await createEvent(list, kind));

    expect(list.notifier.send).not.toHaveBeenCalled();
  });

  test('the switch of another kind suppresses nothing', async () => {
    const list = await createListWithSwitchOff('assigned');

    await list.runHandler(await list.addTask());

    expect(list.notifier.send).toHaveBeenCalledTimes(1);
  });
});

describe('membership', () => {
  test('sends nothing for a task that was merged on joining', async () => {
    const list = await createSharedList();

    await list.runHandler({ ...(await list.addTask()), isImported: true });

    expect(list.notifier.send).not.toHaveBeenCalled();
  });

  test('sends nothing to a member who has left', async () => {
    const list = await createSharedList();
    const event = await list.addTask();
    await list.removeMember(list.recipient);

    await list.runHandler(event);

    expect(list.notifier.send).not.toHaveBeenCalled();
  });

  test('sends nothing to a member who joined after the event', async () => {
    const list = await createSharedList();
    const event = await list.addTask();
    await list.removeMember(list.recipient);
    await list.addMember('Alex', { joinedAt: event.syncedAt + 1 });

    await list.runHandler(event);

    expect(list.notifier.send).not.toHaveBeenCalled();
  });

  test('reports the last action of an actor who has left, without a name', async () => {
    const list = await createSharedList();
    const event = await createEvent(list, 'completed');
    await list.removeMember(list.actor);

    await list.runHandler(event);

    expect(list.notifier.send.mock.lastCall[3].text).toBe('Your partner finished Buy milk');
  });
});

describe('a completion', () => {
  test('is not sent once it is undone', async () => {
    const list = await createSharedList();
    const event = await createEvent(list, 'completed');
    await list.writeEvent(await list.runOperation({ kind: 'uncomplete', completionId: event.id }));

    await list.runHandler(event);

    expect(list.notifier.send).not.toHaveBeenCalled();
  });

  test('is not sent once an earlier one supersedes it', async () => {
    const list = await createSharedList();
    const event = await createEvent(list, 'completed');
    await list.writeEvent(await list.completeTask({ at: event.at - 1 }, list.recipient));

    await list.runHandler(event);

    expect(list.notifier.send).not.toHaveBeenCalled();
  });

  test('is sent when the one that superseded it has been retracted', async () => {
    const list = await createSharedList();
    const event = await createEvent(list, 'completed');
    const earlierEvent = await list.completeTask({ at: event.at - 1 }, list.recipient);
    const retraction = { kind: 'uncomplete', completionId: earlierEvent.id, isRetraction: true };
    await list.writeEvent(earlierEvent);
    await list.writeEvent(await list.runOperation(retraction, list.recipient));

    await list.runHandler(event);

    expect(list.notifier.send).toHaveBeenCalledTimes(1);
  });

  test('is sent when the next occurrence has been completed too', async () => {
    const list = await createSharedList();
    await list.addTask({ repeat: createCalendarRule(1, 'day') });
    const event = await list.completeTask({ occurrenceDate: TODAY });
    await list.completeTask({}, list.recipient);

    await list.runHandler(event);

    expect(list.notifier.send).toHaveBeenCalledTimes(1);
  });
});

describe('an event whose trigger runs late', () => {
  test('is not sent for a task that has been deleted', async () => {
    const list = await createSharedList();
    const event = await list.addTask();
    await list.runOperation({ kind: 'delete' });

    await list.runHandler(event);

    expect(list.notifier.send).not.toHaveBeenCalled();
  });

  test('is not sent for a handover that has been changed', async () => {
    const list = await createSharedList();
    const event = await createEvent(list, 'assigned');
    await list.assignTask('me');

    await list.runHandler(event);

    expect(list.notifier.send).not.toHaveBeenCalled();
  });

  test('does not replace the notification of the completion', async () => {
    const list = await createSharedList();
    const event = await list.addTask();
    await list.completeTask();

    await list.runHandler(event);

    expect(list.notifier.send).not.toHaveBeenCalled();
  });

  test('is sent when the completion after it is switched off', async () => {
    const list = await createListWithSwitchOff('completed');
    const event = await list.addTask();
    await list.completeTask();

    await list.runHandler(event);

    expect(list.notifier.send).toHaveBeenCalledTimes(1);
  });
});
