import { ServerError, type ServerErrorDetails } from '../../domain/serverError';
import { describeServerError } from './describeServerError';

test.each<[ServerErrorDetails, string]>([
  [{ code: 'listFull' }, 'This list already has two people.'],
  [{ code: 'rateLimited' }, 'Too many tries. Try again later.'],
  [{ code: 'rateLimited', retryAfterMs: 400 }, 'Too many tries. Try again in 1 second.'],
  [{ code: 'rateLimited', retryAfterMs: 61_000 }, 'Too many tries. Try again in 2 minutes.'],
  [{ code: 'rateLimited', retryAfterMs: 7_200_000 }, 'Too many tries. Try again in 2 hours.'],
  [{ code: 'emailCodeWrong', remainingAttemptCount: 4 }, 'That code isn’t right. 4 tries left.'],
  [{ code: 'emailCodeWrong', remainingAttemptCount: 1 }, 'That code isn’t right. 1 try left.'],
])('describes %j', (details, expectedText) => {
  expect(describeServerError(new ServerError(details, 'Request failed'))).toBe(expectedText);
});

test('hides the message of any other error', () => {
  expect(describeServerError(new TypeError('value is undefined'))).toBe(
    'Something went wrong. Try again in a moment.',
  );
});
