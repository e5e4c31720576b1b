import { initializeApp, type App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { AUTH_PORT, FIRESTORE_PORT, LOOPBACK_HOST, PROJECT_ID } from './endpoints';

export interface AdminConnection {
  app: App;
  auth: Auth;
  firestore: Firestore;
}

/** Connects the Admin SDK, which the rules do not apply to, to the running emulators. */
export function connectAdmin(): AdminConnection {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${FIRESTORE_PORT}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${AUTH_PORT}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId: PROJECT_ID });
  return { app, auth: getAuth(app), firestore: getFirestore(app) };
}
