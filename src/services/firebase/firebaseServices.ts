import type { CrashReporter } from '../platform';
import type { Services } from '../services';
import { createAuthService } from './authService';
import type { FirebaseConnection } from './connection';
import { createListDatabase } from './listDatabase';
import { createMembershipApi } from './membershipApi';

export type FirebaseServices = Pick<Services, 'auth' | 'database' | 'membershipApi'>;

export function createFirebaseServices(
  { auth, firestore, functions }: FirebaseConnection,
  crashReporter: CrashReporter,
): FirebaseServices {
  return {
    auth: createAuthService(auth),
    database: createListDatabase(firestore, crashReporter),
    membershipApi: createMembershipApi(functions),
  };
}
