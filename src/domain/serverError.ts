import { z } from 'zod';

/** The `details` of a callable function's HttpsError. */
export const serverErrorDetailsSchema = z.object({
  code: z.enum([
    // Any request.
    'unreachable',
    'unauthenticated',
    'invalidRequest',
    'notMember',
    'rateLimited',
    'unknown',
    // Invites.
    'inviteInvalid',
    'inviteExpired',
    'inviteOwn',
    'listFull',
    'alreadyPaired',
    'mergeStrategyRequired',
    'taskLimitExceeded',
    // Email codes.
    'emailCodeWrong',
    'emailCodeExpired',
    'emailCodeLocked',
  ]),
  /** With `rateLimited`: the time until the next request is accepted. */
  retryAfterMs: z.number().optional(),
  /** With `emailCodeWrong`: the number of attempts before the code locks. */
  remainingAttemptCount: z.int().optional(),
});

export type ServerErrorDetails = z.infer<typeof serverErrorDetailsSchema>;
export type ServerErrorCode = ServerErrorDetails['code'];

/** A failed server request. The functions throw it, and the app's adapters rethrow it. */
export class ServerError extends Error {
  readonly details: ServerErrorDetails;

  constructor(details: ServerErrorDetails, message: string) {
    super(message);
    this.name = 'ServerError';
    this.details = details;
  }
}

export function getServerErrorCode(error: unknown): ServerErrorCode {
  return error instanceof ServerError ? error.details.code : 'unknown';
}
