import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '../dates/time';
import {
  formatInviteExpiry,
  formatInviteMessage,
  INVITE_CODE_ALPHABET,
  inviteCodeInputSchema,
  parseCodeDraft,
} from './inviteCode';

const LINK_ORIGIN = 'https://eitherway.example';
const MESSAGE = formatInviteMessage(LINK_ORIGIN, 'K7MQ4X');
const LOOKALIKE_ERROR = 'Codes never have the letters O or I, or the digits 0 or 1.';

describe('inviteCodeInputSchema', () => {
  test.each([
    'k7mq4x',
    ' K7M Q4X\r\n',
    'k7m-q4x',
    'K7M–Q4X',
    'K, 7, M, Q, 4, X',
    '“K7MQ4X”.',
    '*K7MQ4X*',
    '\u200EK7M\u00A0Q4X\u200B',
    'Ｋ７ＭＱ４Ｘ',
    `${LINK_ORIGIN}/join/K7MQ4X`,
    `<${LINK_ORIGIN}/join/k7mq4x/?utm_source=chat>`,
    'eitherway://join/K7MQ4X',
    'My code is: k7m q4x!',
    'Here’s my code – “K7M-Q4X”',
    MESSAGE,
    `[13/01/2027, 09:41] Maya: ${MESSAGE}`,
    // A messaging app can move the link into a bubble of its own.
    MESSAGE.split(LINK_ORIGIN)[0],
  ])('reads the code in %j', (text) => {
    expect(inviteCodeInputSchema.parse(text)).toBe('K7MQ4X');
  });

  test('reads any code back from its shared message', () => {
    const unit = fc.constantFrom(...INVITE_CODE_ALPHABET);
    fc.assert(
      fc.property(fc.string({ unit, minLength: 6, maxLength: 6 }), (code) => {
        expect(inviteCodeInputSchema.parse(formatInviteMessage(LINK_ORIGIN, code))).toBe(code);
      }),
    );
  });

  test.each([
    ['', 'Enter all 6 characters of the code.'],
    ['K7MQ4', 'Enter all 6 characters of the code.'],
    ['K7MQ4XX', 'A code has only 6 characters.'],
    [`${LINK_ORIGIN}/join/K7MQ4XX`, 'A code has only 6 characters.'],
    ['K7MQ4É', 'A code has only the letters A to Z and digits.'],
    ['K7MO4X', LOOKALIKE_ERROR],
    ['K7M04X', LOOKALIKE_ERROR],
    ['KiMQ4X', LOOKALIKE_ERROR],
    ['K1', LOOKALIKE_ERROR],
  ])('names what is wrong with %j', (text, expectedMessage) => {
    expect(inviteCodeInputSchema.safeParse(text).error?.issues[0].message).toBe(expectedMessage);
  });
});

describe('parseCodeDraft', () => {
  test('accepts an incomplete code', () => {
    expect(parseCodeDraft('k7-')).toEqual({ code: 'K7', error: null });
  });

  test('keeps a lookalike character beside its error', () => {
    expect(parseCodeDraft('k0')).toEqual({ code: 'K0', error: LOOKALIKE_ERROR });
  });

  test('does not shorten pasted text to a code', () => {
    expect(parseCodeDraft('Buy bread and cheese').code).toBeNull();
  });
});

test.each([
  [72 * HOUR_MS, 'Expires in 48 hours'],
  [48 * HOUR_MS - 1, 'Expires in 47 hours'],
  [HOUR_MS, 'Expires in 1 hour'],
  [HOUR_MS - 1, 'Expires in 59 minutes'],
  [MINUTE_MS - 1, 'Expires in 1 minute'],
])('formats %d ms as "%s"', (remainingMs, expectedLabel) => {
  expect(formatInviteExpiry(remainingMs)).toBe(expectedLabel);
});
