import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type FunctionsErrorCode,
  type Request,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';

import { ServerError, type ServerErrorCode } from '../../src/domain/serverError';

export interface CallableDependencies {
  firestore: Firestore;
  auth: Auth;
  getNowMs: () => number;
  /** Returns the address that the per-address rate limits count `request` under. */
  getClientAddress: (request: Request) => string;
}

export interface Caller {
  /** The Auth uid, which is also the member id. */
  userId: string;
  clientAddress: string;
}

export type Callable<Result> = CallableFunction<unknown, Promise<Result>>;

/** None maps to `internal`, which the client SDK also reports for a failed fetch. */
const HTTPS_ERROR_CODES: Record<ServerErrorCode, FunctionsErrorCode> = {
  unreachable: 'unavailable',
  unauthenticated: 'unauthenticated',
  invalidRequest: 'invalid-argument',
  notMember: 'permission-denied',
  rateLimited: 'resource-exhausted',
  unknown: 'unknown',
  inviteInvalid: 'not-found',
  inviteExpired: 'failed-precondition',
  inviteOwn: 'failed-precondition',
  listFull: 'failed-precondition',
  alreadyPaired: 'failed-precondition',
  mergeStrategyRequired: 'failed-precondition',
  taskLimitExceeded: 'failed-precondition',
  emailCodeWrong: 'permission-denied',
  emailCodeExpired: 'failed-precondition',
  emailCodeLocked: 'failed-precondition',
};

function toHttpsError(error: unknown): HttpsError {
  if (error instanceof ServerError) {
    return new HttpsError(HTTPS_ERROR_CODES[error.details.code], error.message, error.details);
  }
  logger.error('Callable function failed', error);
  return toHttpsError(new ServerError({ code: 'unknown' }, 'Unexpected server error'));
}

function parseRequest<Data>(requestSchema: z.ZodType<Data>, data: unknown): Data {
  // The client SDK sends null for a call without an argument.
  const result = requestSchema.safeParse(data ?? {});
  if (result.success) return result.data;
  const fields = result.error.issues.map((issue) => ['data', ...issue.path].join('.')).join(', ');
  throw new ServerError({ code: 'invalidRequest' }, `Request has invalid ${fields}`);
}

/** Defines a callable function for signed-in callers. `handler` refuses by throwing a ServerError. */
export function defineCallable<Data, Result>(
  { getClientAddress }: Pick<CallableDependencies, 'getClientAddress'>,
  requestSchema: z.ZodType<Data>,
  handler: (request: Data, caller: Caller) => Promise<Result>,
  options: CallableOptions<unknown> = {},
): Callable<Result> {
  return onCall<unknown, Promise<Result>>(options, async ({ auth, data, rawRequest }) => {
    try {
      if (!auth) throw new ServerError({ code: 'unauthenticated' }, 'Caller is signed out');
      const caller = { userId: auth.uid, clientAddress: getClientAddress(rawRequest) };
      return await handler(parseRequest(requestSchema, data), caller);
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}
