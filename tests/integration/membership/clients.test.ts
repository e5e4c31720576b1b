import { collection, doc, getDocFromServer, getDocsFromServer } from 'firebase/firestore';

import { selectDoneEntries } from '../../../src/store/doneSelectors';
import { fetchInvite, joinList, leaveList } from '../../../src/sync/flows/membershipFlows';
import { getOpenTitles } from '../../support/devices/openTitles';
import { startClient, startPairedClients } from '../../support/emulator/emulatorClient';
import { matchErrorCode, readListContent } from '../../support/emulator/membershipServer';
import { createOperation } from '../../support/fixtures/factories';

// The app's flows against the emulated callable functions and the security rules.

const PERMISSION_DENIED = { code: 'permission-denied' };

async function startInvitation() {
  const [maya, sam] = await Promise.all([startClient('Maya'), startClient('Sam')]);
  return { maya, sam, code: (await fetchInvite(maya, {})).code };
}

describe('joining', () => {
  test.each([
    ['merge', ['Buy milk', 'Fix the bike']],
    ['discard', ['Buy milk']],
  ] as const)('applies %s to an unsynced task', async (mergeStrategy, expectedTitles) => {
    const { maya, sam, code } = await startInvitation();
    maya.addTask('Buy milk');
    await maya.waitUntilSynced();
    sam.addTask('Fix the bike');

    await joinList(sam, { code, mergeStrategy });

    await sam.waitUntilSynced();
    expect(getOpenTitles(sam.client)).toEqual(expectedTitles);
  });

  test('lets the inviter untick a merged completion', async () => {
    const { maya, sam, code } = await startInvitation();
    const taskId = sam.addTask('Fix the bike');
    const { operation } = sam.client.commands.completeTask(taskId, null)!;
    await joinList(sam, { code, mergeStrategy: 'merge' });
    await maya.waitUntil((state) => selectDoneEntries(state).length === 1);

    maya.client.commands.uncompleteTask(taskId, operation.id);

    await sam.waitUntil((state) => state.tasks.get(taskId)?.status === 'open');
    expect(getOpenTitles(sam.client)).toEqual(['Fix the bike']);
  });

  test('keeps an unticked completion out of the merged Done history', async () => {
    const { sam, code } = await startInvitation();
    const taskId = sam.addTask('Fix the bike');
    const { operation } = sam.client.commands.completeTask(taskId, null)!;
    sam.client.commands.uncompleteTask(taskId, operation.id);

    await joinList(sam, { code, mergeStrategy: 'merge' });

    await sam.waitUntilSynced();
    expect(selectDoneEntries(sam.getState())).toEqual([]);
  });

  test('delivers a refusal to the app with its code', async () => {
    const { maya, code } = await startInvitation();

    await expect(joinList(maya, { code })).rejects.toMatchObject(matchErrorCode('inviteOwn'));
  });
});

describe('a former member', () => {
  async function startFormerMember() {
    const [maya, sam] = await startPairedClients();
    const scope = sam.getScope();
    sam.addTask('Fix the bike');
    await leaveList(sam, {});
    return { maya, sam, scope, firestore: sam.connection.firestore };
  }

  test('cannot read the list', async () => {
    const { firestore, scope } = await startFormerMember();

    const request = getDocFromServer(doc(firestore, 'lists', scope.listId));

    await expect(request).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test.each(['tasks', 'events'])('cannot read its %s', async (collectionName) => {
    const { firestore, scope } = await startFormerMember();

    const request = getDocsFromServer(collection(firestore, 'lists', scope.listId, collectionName));

    await expect(request).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('cannot read the remaining member', async () => {
    const { firestore, maya } = await startFormerMember();

    const request = getDocFromServer(doc(firestore, 'members', maya.getScope().memberId));

    await expect(request).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('cannot add a task', async () => {
    const { sam, scope } = await startFormerMember();

    const request = sam.services.database.commitOperation(scope, createOperation('add'));

    await expect(request).rejects.toMatchObject(matchErrorCode('notMember'));
  });
});

describe('the remaining member', () => {
  test('is told who left', async () => {
    const [maya, sam] = await startPairedClients();

    await leaveList(sam, {});

    await maya.waitUntil((state) => state.session.partner === null);
    expect(maya.getState().session.partnerChange).toEqual({ kind: 'left', displayName: 'Sam' });
  });

  test('has no task assigned to the leaver after commits that race the leave', async () => {
    const [maya, sam] = await startPairedClients();
    let hasLeft = false;
    const request = leaveList(sam, {}).finally(() => (hasLeft = true));

    let addedCount = 0;
    while (!hasLeft) {
      maya.addTask(`Task ${++addedCount}`, { assignee: 'partner' });
      await maya.waitUntilSynced();
    }
    await request;

    const { tasks } = await readListContent(maya.getScope().listId);
    expect(tasks.map((task) => task.assignee)).toEqual(Array(addedCount).fill('either'));
  });

  test('keeps a claim on the leaver’s task that was queued offline', async () => {
    const [maya, sam] = await startPairedClients();
    const taskId = maya.addTask('Fix the bike', { assignee: 'partner' });
    await maya.waitUntilSynced();
    maya.setConnected(false);
    maya.client.commands.editTask(taskId, { assignee: 'me' });
    await leaveList(sam, {});

    maya.setConnected(true);

    await maya.waitUntilSynced();
    expect(maya.getState().tasks.get(taskId)?.assignee).toBe(maya.getScope().memberId);
  });
});
