import { createAccountFunctions, type EmailServices } from './account/accountFunctions';
import type { CallableDependencies } from './callable';
import { createMembershipFunctions } from './membership/membershipFunctions';
import { createNotificationFunctions } from './notifications/notificationFunctions';
import type { NotifierDependencies } from './notifications/notificationFunctions';

/** Everything outside the functions' own code. Each entry point builds one and hands it in. */
export type FunctionDependencies = CallableDependencies & NotifierDependencies & EmailServices;

/** Returns the Cloud Functions, keyed by their deployed names. */
export function createFunctions(dependencies: FunctionDependencies): Record<string, unknown> {
  return {
    ...createMembershipFunctions(dependencies),
    ...createAccountFunctions(dependencies),
    ...createNotificationFunctions(dependencies),
  };
}
