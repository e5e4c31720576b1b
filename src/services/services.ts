import type { AccountServices } from './account';
import type { NotificationServices } from './notifications';
import type {
  AppConfig,
  Clock,
  CrashReporter,
  Haptics,
  KeyValueStorage,
  Lifecycle,
  Sharing,
} from './platform';
import type { ScreenReader } from './screenReader';
import type { AuthService, ListDatabase, MembershipApi } from './server';

/** What the store and the sync engine need. */
export interface SyncServices {
  storage: KeyValueStorage;
  clock: Clock;
  lifecycle: Lifecycle;
  crashReporter: CrashReporter;
  createId: () => string;
  auth: AuthService;
  database: ListDatabase;
  membershipApi: MembershipApi;
}

/** Everything outside the app's own code. Each entry point builds one and hands it in. */
export interface Services extends SyncServices, NotificationServices, AccountServices {
  config: AppConfig;
  haptics: Haptics;
  sharing: Sharing;
  screenReader: ScreenReader;
}
