import { MAX_TITLE_LENGTH } from '../../../src/domain/limits';
import { selectDoneEntries } from '../../../src/store/doneSelectors';
import { startPairedClients } from '../../support/emulator/emulatorClient';
import type { EmulatorDevice } from '../../support/emulator/emulatorDevice';

let maya: EmulatorDevice;
let sam: EmulatorDevice;
let taskId: string;

beforeEach(async () => {
  [maya, sam] = await startPairedClients();
  taskId = maya.addTask('Buy milk');
});

test('delivers an added task to the partner', async () => {
  expect(await sam.waitForTask(taskId)).toMatchObject({
    title: 'Buy milk',
    assignee: 'either',
    createdBy: maya.getScope().memberId,
  });
});

test('delivers an assignment to the partner', async () => {
  maya.client.commands.editTask(taskId, { assignee: 'partner' });

  expect(await sam.waitForTask(taskId, 2)).toMatchObject({ assignee: sam.getScope().memberId });
});

test('delivers the longest title of emoji unchanged', async () => {
  const title = '🧹'.repeat(MAX_TITLE_LENGTH / 2);

  maya.client.commands.editTask(taskId, { title });

  expect(await sam.waitForTask(taskId, 2)).toMatchObject({ title });
});

test('delivers a deletion to the partner', async () => {
  maya.client.commands.deleteTask(taskId);

  expect(await sam.waitForTask(taskId, 2)).toMatchObject({ status: 'deleted' });
});

test('delivers a completion to the Done list of the partner', async () => {
  maya.client.commands.completeTask(taskId, null);

  await sam.waitUntil((state) => selectDoneEntries(state).length > 0);

  expect(selectDoneEntries(sam.getState())).toMatchObject([
    { completedBy: 'partner', task: { id: taskId } },
  ]);
});
