import { DEFAULT_DISPLAY_NAME } from '../../../src/domain/members/member';
import { getNotificationText } from './notificationText';

const EVENT = { actor: 'sam', assignee: 'either', title: 'Buy milk' };

test.each([
  { kind: 'added', assignee: 'either', expected: 'Sam added Buy milk' },
  { kind: 'added', assignee: 'sam', expected: 'Sam added Buy milk' },
  { kind: 'added', assignee: 'maya', expected: 'Sam added Buy milk for you' },
  { kind: 'assigned', assignee: 'maya', expected: 'Sam handed you Buy milk' },
  { kind: 'assigned', assignee: 'sam', expected: 'Sam took Buy milk' },
  { kind: 'assigned', assignee: 'either', expected: 'Sam left Buy milk for either of you' },
  { kind: 'completed', assignee: 'maya', expected: 'Sam finished Buy milk' },
] as const)('describes $kind with assignee $assignee as "$expected"', (row) => {
  const event = { ...EVENT, assignee: row.assignee };

  expect(getNotificationText(row.kind, event, 'Sam')).toBe(row.expected);
});

test.each([undefined, DEFAULT_DISPLAY_NAME])('says "Your partner" for the name %s', (actorName) => {
  expect(getNotificationText('added', EVENT, actorName)).toBe('Your partner added Buy milk');
});
