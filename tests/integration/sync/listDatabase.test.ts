import { MAX_TITLE_LENGTH } from '../../../src/domain/limits';
import { startClient, startPairedClients } from '../../support/emulator/emulatorClient';
import { createOperation, createTaskFields } from '../../support/fixtures/factories';

test('rejects a commit that the rules deny as invalidRequest', async () => {
  const maya = await startClient();
  const fields = createTaskFields({ title: 'a'.repeat(MAX_TITLE_LENGTH + 1) });
  const operation = createOperation('add', { fields });

  const commit = maya.services.database.commitOperation(maya.getScope(), operation);

  await expect(commit).rejects.toMatchObject({ details: { code: 'invalidRequest' } });
});

test('rejects a commit by a former member as notMember', async () => {
  const [, sam] = await startPairedClients();
  const formerScope = sam.getScope();
  await sam.services.membershipApi.leaveList({});

  const commit = sam.services.database.commitOperation(formerScope, createOperation('add'));

  await expect(commit).rejects.toMatchObject({ details: { code: 'notMember' } });
});

test('never emits a profile change that the server denies', async () => {
  const maya = await startClient('Maya');
  const emittedNames: unknown[] = [];
  maya.client.listStore.subscribe(({ session }) => emittedNames.push(session.member?.displayName));

  const update = maya.services.database.updateProfile(maya.getScope().memberId, {
    displayName: '',
  });

  await expect(update).rejects.toThrow('permission-denied');
  expect(emittedNames).not.toContain('');
});
