import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/dates/time';
import { MAX_OPEN_TASK_COUNT } from '../../domain/limits';
import { ServerError, type ServerErrorCode } from '../../domain/serverError';
import { formatCount } from '../../domain/text/pluralize';

const MESSAGES: Record<ServerErrorCode, string> = {
  unreachable: 'You seem to be offline. Check your connection and try again.',
  unauthenticated: 'You’re signed out. Open Account in Settings to carry on.',
  invalidRequest: 'That didn’t work. Update the app and try again.',
  notMember: 'You’re no longer on this list.',
  rateLimited: 'Too many tries. Try again later.',
  unknown: 'Something went wrong. Try again in a moment.',
  inviteInvalid: 'That code isn’t valid. Check it, or ask for a new one.',
  inviteExpired: 'That code has expired. Ask for a new one.',
  inviteOwn: 'That’s your own code. Send it to your partner.',
  listFull: 'This list already has two people.',
  alreadyPaired: 'You already share a list. Leave it first to join another.',
  mergeStrategyRequired: 'You have tasks of your own. Merge or discard them to join.',
  taskLimitExceeded: `A list holds up to ${formatCount(MAX_OPEN_TASK_COUNT, 'open task')}. Finish or delete some, then merge.`,
  emailCodeWrong: 'That code isn’t right.',
  emailCodeExpired: 'That code has expired. Send a new one.',
  emailCodeLocked: 'Too many wrong tries. Send a new code.',
};

function formatDelay(delayMs: number): string {
  if (delayMs > HOUR_MS) return formatCount(Math.ceil(delayMs / HOUR_MS), 'hour');
  if (delayMs > MINUTE_MS) return formatCount(Math.ceil(delayMs / MINUTE_MS), 'minute');
  return formatCount(Math.ceil(delayMs / SECOND_MS), 'second');
}

/** Returns the text that the user reads for a failed request. */
export function describeServerError(error: unknown): string {
  if (!(error instanceof ServerError)) return MESSAGES.unknown;
  const { code, retryAfterMs, remainingAttemptCount } = error.details;
  if (code === 'rateLimited' && retryAfterMs !== undefined) {
    return `Too many tries. Try again in ${formatDelay(retryAfterMs)}.`;
  }
  if (code === 'emailCodeWrong' && remainingAttemptCount !== undefined) {
    return `${MESSAGES[code]} ${formatCount(remainingAttemptCount, 'try', 'tries')} left.`;
  }
  return MESSAGES[code];
}
