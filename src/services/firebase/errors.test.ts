import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import { ServerError } from '../../domain/serverError';
import { getFirebaseErrorCode, runRequest, toServerError } from './errors';

describe('getFirebaseErrorCode', () => {
  test('returns the code of a Firebase error', () => {
    expect(getFirebaseErrorCode(new FirebaseError('aborted', 'Aborted'))).toBe('aborted');
  });

  test.each([new Error('Failed'), { code: 7 }, 'aborted', null])('returns null for %p', (error) => {
    expect(getFirebaseErrorCode(error)).toBeNull();
  });
});

describe('toServerError', () => {
  test.each([
    ['unavailable', 'unreachable'],
    ['cancelled', 'unreachable'],
    ['deadline-exceeded', 'unreachable'],
    ['permission-denied', 'notMember'],
    ['unauthenticated', 'unauthenticated'],
    ['auth/network-request-failed', 'unreachable'],
    ['auth/too-many-requests', 'rateLimited'],
    ['functions/internal', 'unreachable'],
    ['functions/unavailable', 'unreachable'],
    ['functions/deadline-exceeded', 'unreachable'],
    ['functions/unauthenticated', 'unauthenticated'],
    ['failed-precondition', 'unknown'],
  ])('maps %s to %s', (firebaseCode, expectedCode) => {
    const { details } = toServerError(new FirebaseError(firebaseCode, 'Failed'), 'loadList');

    expect(details).toEqual({ code: expectedCode });
  });

  test('keeps the details of a callable function', () => {
    const details = { code: 'rateLimited', retryAfterMs: 30_000 };
    const error = new FunctionsError('resource-exhausted', 'Failed', details);

    expect(toServerError(error, 'joinList').details).toEqual(details);
  });

  test('maps details with an unrecognized code to unknown', () => {
    const error = new FunctionsError('failed-precondition', 'Failed', { code: 'listArchived' });

    expect(toServerError(error, 'joinList').details).toEqual({ code: 'unknown' });
  });

  test('returns a ServerError unchanged', () => {
    const error = new ServerError({ code: 'invalidRequest' }, 'Failed');

    expect(toServerError(error, 'commitOperation')).toBe(error);
  });

  test.each([
    ['invalid-argument', new FirebaseError('invalid-argument', 'Invalid title "Buy milk"')],
    ['TypeError', new TypeError('Invalid title "Buy milk"')],
    ['string', 'Buy milk'],
  ])('names the cause %s without its message', (expectedCause, error) => {
    expect(toServerError(error, 'loadList').message).toBe(`loadList failed with ${expectedCause}`);
  });
});

describe('runRequest', () => {
  test('resolves to the result of the request', async () => {
    await expect(runRequest('loadList', async () => 'result')).resolves.toBe('result');
  });

  test('rejects with a ServerError', async () => {
    const result = runRequest('loadList', () => Promise.reject(new Error('Failed')));

    await expect(result).rejects.toBeInstanceOf(ServerError);
  });

  test('rejects with a ServerError when the request throws synchronously', async () => {
    const result = runRequest('loadList', () => {
      throw new Error('Failed');
    });

    await expect(result).rejects.toBeInstanceOf(ServerError);
  });
});
