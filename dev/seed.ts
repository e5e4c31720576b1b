import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase-admin/app';

import { findAuthUser } from '../functions/src/authUsers';
import { DAY_MS } from '../src/domain/dates/time';
import type { ListDocument } from '../src/domain/documents';
import { HISTORY_DAY_COUNT } from '../src/domain/limits';
import { connectAdmin, type AdminConnection } from './adminConnection';
import { createListBuilder } from './sampleData/listBuilder';
import { addSampleHistory, addSampleTasks } from './sampleData/sampleList';
import { writeMember, writeRecords } from './sampleData/serverRecords';
import { TEST_LOGINS } from './testLogins';

async function createSampleList({ auth, firestore }: AdminConnection): Promise<void> {
  const nowMs = Date.now();
  const createdAt = nowMs - HISTORY_DAY_COUNT * DAY_MS;
  const list: ListDocument = { id: randomUUID(), memberIds: [], createdAt };
  await firestore.doc(`lists/${list.id}`).set(list);

  async function createMember(login: (typeof TEST_LOGINS)[number]): Promise<string> {
    const { uid } = await auth.createUser({ email: login.email, emailVerified: true });
    await writeMember(firestore, {
      id: uid,
      accountId: uid,
      listId: list.id,
      displayName: login.displayName,
      joinedAt: createdAt,
    });
    return uid;
  }

  const builder = createListBuilder({
    listId: list.id,
    memberId: await createMember(TEST_LOGINS[0]),
    partnerId: await createMember(TEST_LOGINS[1]),
    nowMs,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  addSampleTasks(builder);
  addSampleHistory(builder);
  await writeRecords(firestore, builder.getRecords());
}

async function seedEmulators(): Promise<void> {
  const admin = connectAdmin();
  const users = await Promise.all(
    TEST_LOGINS.map(({ email }) => findAuthUser(admin.auth, { email })),
  );
  if (users.some((user) => user !== null)) {
    console.log('A test account already exists, so nothing was changed.');
    console.log('To start over, stop `npm run dev` and delete .emulator-data.');
  } else {
    await createSampleList(admin);
    console.log('Added a sample list with a month of history.');
  }
  console.log('\nTest logins:');
  for (const { displayName, email } of TEST_LOGINS) console.log(`  ${displayName}: ${email}`);
  console.log('\nSign in with the fake Google, or with email: `npm run dev` prints each code.');
  await deleteApp(admin.app);
}

seedEmulators().catch((error: unknown) => {
  console.error(`Seeding failed. It needs the emulators of \`npm run dev\`.\n${String(error)}`);
  process.exit(1);
});
