import { displayNameInputSchema } from '../members/member';
import { notesInputSchema, titleInputSchema } from '../tasks/task';

describe.each([
  {
    name: 'a title',
    schema: titleInputSchema,
    maxLength: 200,
    message: 'A title can have up to 200 characters.',
  },
  {
    name: 'notes',
    schema: notesInputSchema,
    maxLength: 2000,
    message: 'Notes can have up to 2,000 characters.',
  },
  {
    name: 'a name',
    schema: displayNameInputSchema,
    maxLength: 30,
    message: 'A name can have up to 30 characters.',
  },
])('the length of $name', ({ schema, maxLength, message }) => {
  test('is counted after trimming', () => {
    expect(schema.parse(` ${'a'.repeat(maxLength)}\n`)).toHaveLength(maxLength);
  });

  test('is refused with the limit in the message', () => {
    expect(schema.safeParse('a'.repeat(maxLength + 1)).error?.issues[0]?.message).toBe(message);
  });

  test('is counted in UTF-16 code units', () => {
    expect(schema.safeParse('🧹'.repeat(maxLength / 2 + 1)).success).toBe(false);
  });
});

describe.each([
  { name: 'a title', schema: titleInputSchema, message: 'Give the task a title.' },
  { name: 'a name', schema: displayNameInputSchema, message: 'Enter your name.' },
])('$name', ({ schema, message }) => {
  test('cannot consist of invisible characters', () => {
    expect(schema.safeParse('\u200B\u2060').error?.issues[0].message).toBe(message);
  });

  test('has each run of whitespace replaced by one space', () => {
    expect(schema.parse(' Zoë\u00a0\t Ann\r\nLee ')).toBe('Zoë Ann Lee');
  });

  test.each(['', ' \n\t'])('is refused if it is %j', (text) => {
    expect(schema.safeParse(text).error?.issues[0]?.message).toBe(message);
  });
});

test('keeps the line breaks of notes', () => {
  expect(notesInputSchema.parse('First\n\nSecond\n')).toBe('First\n\nSecond');
});

test('turns blank notes into null', () => {
  expect(notesInputSchema.parse(' \n')).toBeNull();
});

test.each(['Me', ' me ', 'ME'])('refuses the name %j', (name) => {
  expect(displayNameInputSchema.safeParse(name).success).toBe(false);
});
