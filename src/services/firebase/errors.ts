import { z } from 'zod';

import {
  ServerError,
  serverErrorDetailsSchema,
  type ServerErrorCode,
} from '../../domain/serverError';

const firebaseErrorSchema = z.object({ code: z.string(), details: z.unknown().optional() });

const SERVER_ERROR_CODES: Record<string, ServerErrorCode> = {
  unavailable: 'unreachable',
  cancelled: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'permission-denied': 'notMember',
  unauthenticated: 'unauthenticated',
  'auth/network-request-failed': 'unreachable',
  'auth/too-many-requests': 'rateLimited',
  // The Functions SDK reports a failed fetch as `internal`.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'functions/unauthenticated': 'unauthenticated',
};

/** Returns the `code` of an error from any Firebase SDK, or null for any other value. */
export function getFirebaseErrorCode(error: unknown): string | null {
  return firebaseErrorSchema.safeParse(error).data?.code ?? null;
}

/** Converts `error` without its message, which can quote document data. */
export function toServerError(error: unknown, requestName: string): ServerError {
  if (error instanceof ServerError) return error;
  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  const cause = firebaseError?.code ?? (error instanceof Error ? error.name : typeof error);
  const details = serverErrorDetailsSchema.safeParse(firebaseError?.details).data;
  return new ServerError(
    details ?? { code: SERVER_ERROR_CODES[cause] ?? 'unknown' },
    `${requestName} failed with ${cause}`,
  );
}

/** Runs `request`, and rethrows its failure as a ServerError. */
export async function runRequest<Result>(
  requestName: string,
  request: () => Promise<Result>,
): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    throw toServerError(error, requestName);
  }
}
