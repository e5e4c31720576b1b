import { onDocumentUpdated } from 'firebase-functions/firestore';
import type { CallableOptions } from 'firebase-functions/https';

import {
  deleteAccountRequestSchema,
  emailCodeRequestSchema,
  verifyEmailCodeRequestSchema,
} from '../../../src/domain/account/accountRequests';
import { defineCallable, type CallableDependencies } from '../callable';
import { deleteAccount } from './deleteAccount';
import type { EmailCodeDependencies } from './emailCodes';
import type { Mailer } from './mailer';
import { releasePushToken } from './releasePushToken';
import { requestEmailCode } from './requestEmailCode';
import { verifyEmailCode } from './verifyEmailCode';

export interface EmailServices extends Pick<EmailCodeDependencies, 'getEmailCodeKey'> {
  mailer: Mailer;
  /** The secrets that `mailer` and `getEmailCodeKey` read. */
  emailSecrets: CallableOptions['secrets'];
}

export function createAccountFunctions(
  dependencies: CallableDependencies & EmailServices,
): Record<string, unknown> {
  const emailOptions = { secrets: dependencies.emailSecrets };
  return {
    requestEmailCode: defineCallable(
      dependencies,
      emailCodeRequestSchema,
      (request, caller) => requestEmailCode(dependencies, caller, request),
      emailOptions,
    ),
    verifyEmailCode: defineCallable(
      dependencies,
      verifyEmailCodeRequestSchema,
      (request, caller) => verifyEmailCode(dependencies, caller.userId, request),
      emailOptions,
    ),
    deleteAccount: defineCallable(dependencies, deleteAccountRequestSchema, (request, caller) =>
      deleteAccount(dependencies, caller.userId, request),
    ),
    releasePushToken: onDocumentUpdated(
      'members/{memberId}',
      ({ data: change }) => change && releasePushToken(dependencies.firestore, change),
    ),
  };
}
