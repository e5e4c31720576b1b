import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

/** Everything outside the functions' own code. Each entry point builds one and hands it in. */
export interface FunctionDependencies {
  firestore: Firestore;
  auth: Auth;
  getNowMs: () => number;
}

/** Returns the Cloud Functions, keyed by their deployed names. */
export function createFunctions(dependencies: FunctionDependencies): Record<string, unknown> {
  return {};
}
