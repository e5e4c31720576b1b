import type { CallableRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { ServerError } from '../../src/domain/serverError';
import { defineCallable } from './callable';

jest.mock('firebase-functions/logger');

const dependencies = { getClientAddress: () => '203.0.113.7' };
const requestSchema = z.object({ code: z.string().optional() });

function callHandler(handler: jest.Mock, overrides: object = {}) {
  const request = { auth: { uid: 'maya' }, data: null, ...overrides } as CallableRequest;
  return defineCallable(dependencies, requestSchema, handler).run(request);
}

test('passes the parsed request with its caller', async () => {
  const handler = jest.fn();

  await callHandler(handler, { data: { code: 'K7MQ4X', userId: 'sam' } });

  const expectedCaller = { userId: 'maya', clientAddress: '203.0.113.7' };
  expect(handler).toHaveBeenCalledWith({ code: 'K7MQ4X' }, expectedCaller);
});

test.each([
  ['unauthenticated', { auth: undefined }],
  ['invalidRequest', { data: { code: 7 } }],
])('refuses with %s before the handler runs', async (code, overrides) => {
  const handler = jest.fn();

  await expect(callHandler(handler, overrides)).rejects.toMatchObject({ details: { code } });
  expect(handler).not.toHaveBeenCalled();
});

test('sends the details of a ServerError', async () => {
  const details = { code: 'rateLimited', retryAfterMs: 5000 } as const;
  const handler = jest.fn().mockRejectedValue(new ServerError(details, 'Rate limit exceeded'));

  await expect(callHandler(handler)).rejects.toMatchObject({ code: 'resource-exhausted', details });
});

test('logs an unexpected error instead of sending it', async () => {
  const error = new Error('Connection reset');

  await expect(callHandler(jest.fn().mockRejectedValue(error))).rejects.toMatchObject({
    code: 'unknown',
    message: 'Unexpected server error',
    details: { code: 'unknown' },
  });
  expect(logger.error).toHaveBeenCalledWith(expect.any(String), error);
});

test('binds the secrets in its options', () => {
  const callable = defineCallable(dependencies, requestSchema, jest.fn(), {
    secrets: ['SMTP_URL'],
  });

  expect(callable.__endpoint.secretEnvironmentVariables).toEqual([{ key: 'SMTP_URL' }]);
});
