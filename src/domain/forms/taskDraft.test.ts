import { parseTaskDraft } from './taskDraft';

function parseDraft(text, options = {}) {
  return parseTaskDraft(text, { isPlainText: false, openTaskCount: 0, ...options });
}

test('reads the repeat phrase of each line', () => {
  expect(parseDraft('Buy milk\nFeed the cat daily').entries).toMatchObject([
    { title: 'Buy milk', repeat: null },
    { title: 'Feed the cat', repeat: { unit: 'day' } },
  ]);
});

test.each([
  ['a title of 200 characters before its phrase', `${'a'.repeat(200)} every day`, 0],
  ['100 lines', 'Task\n'.repeat(100), 0],
  ['the 1,000th open task', 'Task', 999],
  ['blank text on a full list', ' ', 1000],
])('accepts %s', (_description, text, openTaskCount) => {
  expect(parseDraft(text, { openTaskCount }).error).toBeNull();
});

test.each([
  ['A title can have up to 200 characters.', '🪴'.repeat(101), 0],
  ['Task 2: A title can have up to 200 characters.', `Task\n${'a'.repeat(201)}`, 0],
  ['You can add up to 100 lines at once. This has 101 lines.', 'Task\n'.repeat(101), 0],
  ['A list holds up to 1,000 open tasks. Finish or delete some first.', 'One\nTwo', 999],
])('rejects with "%s"', (expectedError, text, openTaskCount) => {
  expect(parseDraft(text, { openTaskCount })).toEqual({ entries: [], error: expectedError });
});

test('reads the phrases of several lines although a single one was kept as text', () => {
  const { entries } = parseDraft('Buy milk\nFeed the cat daily', { isPlainText: true });

  expect(entries[1].title).toBe('Feed the cat');
});
