import { createAccountFunctions, type EmailServices } from './account/accountFunctions';
import type { CallableDependencies } from './callable';
import type { LinkDependencies } from './links/linkSettings';
import { createLinkFunction } from './links/serveLinkPage';
import { createMembershipFunctions } from './membership/membershipFunctions';
import { createNotificationFunctions } from './notifications/notificationFunctions';
import type { NotifierDependencies } from './notifications/notificationFunctions';
import { createPurgeFunction } from './retention/purge';

/** Everything outside the functions' own code. Each entry point builds one and hands it in. */
export type FunctionDependencies = CallableDependencies &
  NotifierDependencies &
  EmailServices &
  LinkDependencies;

/** Returns the Cloud Functions, keyed by their deployed names. */
export function createFunctions(dependencies: FunctionDependencies): Record<string, unknown> {
  return {
    ...createMembershipFunctions(dependencies),
    ...createAccountFunctions(dependencies),
    ...createNotificationFunctions(dependencies),
    serveLinkPage: createLinkFunction(dependencies),
    purgeExpiredData: createPurgeFunction(dependencies),
  };
}
