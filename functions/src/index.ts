import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createProductionEmailServices } from './account/productionEmailServices';
import { getCloudRunClientAddress } from './clientAddress';
import { createFunctions } from './createFunctions';
import { createProductionLinkDependencies } from './links/linkSettings';
import { createProductionNotifier } from './notifications/productionNotifier';

const app = initializeApp();

export = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  getNowMs: Date.now,
  getClientAddress: getCloudRunClientAddress,
  ...createProductionNotifier(app),
  ...createProductionLinkDependencies(),
  ...createProductionEmailServices(),
});
