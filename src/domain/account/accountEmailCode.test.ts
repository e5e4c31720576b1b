import { emailAddressSchema, extractEmailCode } from './accountEmailCode';

describe('emailAddressSchema', () => {
  test.each([
    ['  Maya@Example.COM\n', 'maya@example.com'],
    ['\u202Amaya@example.com\u202C\u00A0', 'maya@example.com'],
    ['maya\uFF20example.com', 'maya@example.com'],
    ["o'brien+chores@mail.example.co.uk", "o'brien+chores@mail.example.co.uk"],
    ['maya&sam@example.com', 'maya&sam@example.com'],
  ])('reads %j as %j', (text, expected) => {
    expect(emailAddressSchema.parse(text)).toBe(expected);
  });

  test.each([
    'maya',
    'maya@example',
    'maya@example..com',
    'maya @example.com',
    'maya@example.com,sam@example.com',
    'maya@example.com\r\nBcc: sam@example.com',
    '<b>maya</b>@example.com',
  ])('shows the expected form for %j', (text) => {
    expect(emailAddressSchema.safeParse(text).error?.issues[0]?.message).toBe(
      'Enter an address like name@example.com.',
    );
  });

  test('asks for an address when the text is blank', () => {
    expect(emailAddressSchema.safeParse('  ').error?.issues[0]?.message).toBe(
      'Enter your email address.',
    );
  });

  test('names the limit for an address that is too long', () => {
    const result = emailAddressSchema.safeParse(`${'a'.repeat(250)}@example.com`);

    expect(result.error?.issues[0]?.message).toBe('An address can have up to 254 characters.');
  });
});

describe('extractEmailCode', () => {
  test.each([
    '048291',
    ' 048 291\n',
    '048-291',
    '0 4 8 2 9 1',
    '\u200B048\u00A0291',
    '\uFF10\uFF14\uFF18\uFF12\uFF19\uFF11',
    '048291 is your Eitherway code',
    'Your Eitherway code is 048291.\n\nEnter it in the app. It works once, for 10 minutes.',
    '13 Jan 2027, 09:41 Your Eitherway code is 048291.',
  ])('finds the code in %j', (text) => {
    expect(extractEmailCode(text)).toBe('048291');
  });

  test.each([
    ['04', '04'],
    ['04x', '04'],
    ['no digits', ''],
    ['04829177', '048291'],
  ])('reduces %j to the digits %j', (text, expected) => {
    expect(extractEmailCode(text)).toBe(expected);
  });
});
