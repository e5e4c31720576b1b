import { httpsCallable, type Functions } from 'firebase/functions';
import type { z } from 'zod';

import { SECOND_MS } from '../../domain/dates/time';
import { runRequest } from './errors';

const CALL_TIMEOUT_MS = 30 * SECOND_MS;

/** Calls the function `name` and parses its result with `responseSchema`. */
export function callFunction<Response>(
  functions: Functions,
  name: string,
  request: object,
  responseSchema: z.ZodType<Response>,
): Promise<Response> {
  return runRequest(name, async () => {
    const result = await httpsCallable(functions, name, { timeout: CALL_TIMEOUT_MS })(request);
    return responseSchema.parse(result.data);
  });
}
