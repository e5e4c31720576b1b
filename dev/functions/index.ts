import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '../../functions/src/createFunctions';
import { devEmailServices } from '../devEmailServices';
import { createFakeNotifier } from '../push/fakeNotifier';

const app = initializeApp();

export = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  getNowMs: Date.now,
  // Every local client has the loopback address, so a limit on it would lock them all out.
  getClientAddress: () => randomUUID(),
  notifier: createFakeNotifier(getFirestore(app)),
  notifierSecrets: [],
  ...devEmailServices,
  getLinkSettings: () => ({
    appleTeamId: 'DEVTEAM000',
    appStoreId: '0',
    androidCertificateFingerprint: '00',
    supportAddress: 'support@eitherway.example',
  }),
});
