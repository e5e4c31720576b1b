import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseSettings {
  options: FirebaseOptions;
  /** Where Auth keeps the signed-in user between launches. */
  persistence: Persistence;
  /** Distinguishes several clients in one process. */
  appName?: string;
}

export interface FirebaseConnection {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function connectFirebase({
  options,
  persistence,
  appName,
}: FirebaseSettings): FirebaseConnection {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
