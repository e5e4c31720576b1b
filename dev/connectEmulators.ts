import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import {
  connectFirebase,
  type FirebaseConnection,
  type FirebaseSettings,
} from '../src/services/firebase/connection';
import { AUTH_PORT, FIRESTORE_PORT, FUNCTIONS_PORT, PROJECT_ID } from './endpoints';

export interface EmulatorSettings extends Omit<FirebaseSettings, 'options'> {
  host: string;
  /** Lets a test put a proxy in front of Firestore to simulate an outage. */
  firestorePort?: number;
}

export function connectEmulators({
  host,
  firestorePort = FIRESTORE_PORT,
  ...settings
}: EmulatorSettings): FirebaseConnection {
  const options = { projectId: PROJECT_ID, apiKey: 'emulator' };
  const connection = connectFirebase({ ...settings, options });
  connectAuthEmulator(connection.auth, `http://${host}:${AUTH_PORT}`, { disableWarnings: true });
  connectFirestoreEmulator(connection.firestore, host, firestorePort);
  connectFunctionsEmulator(connection.functions, host, FUNCTIONS_PORT);
  return connection;
}
