import fc from 'fast-check';

import { repeatRuleArbitrary } from '../../tests/support/fixtures/repeatRules';
import { formatRepeatRule } from './repeat/repeatLabel';
import { parseRepeatPhrase } from './repeatPhrase';

const PARAMETERS = { seed: 1, numRuns: 2000 };
const FRAGMENTS =
  'Mop every other on the of a 0 2 1st day weeks daily mon and after done , . - ( )';

const fragmentArbitrary = fc.oneof(
  fc.constantFrom(...FRAGMENTS.split(' ')),
  fc.string({ unit: 'binary', maxLength: 4 }),
  repeatRuleArbitrary.map(formatRepeatRule),
);
const textArbitrary = fc
  .array(fragmentArbitrary, { maxLength: 6 })
  .map((fragments) => fragments.join(' '))
  .filter((text) => text.trim() !== '');

test('never empties a title', () => {
  const property = fc.property(textArbitrary, (text) => {
    expect(parseRepeatPhrase(text).title).not.toBe('');
  });

  fc.assert(property, PARAMETERS);
});

test('returns a prefix of the text as the title', () => {
  const property = fc.property(textArbitrary, (text) => {
    const { title } = parseRepeatPhrase(text);

    expect(title).toBe(text.trim().slice(0, title.length));
  });

  fc.assert(property, PARAMETERS);
});

test('shortens the title only when it returns a rule', () => {
  const property = fc.property(textArbitrary, (text) => {
    const { title, repeat } = parseRepeatPhrase(text);

    expect(title === text.trim()).toBe(repeat === null);
  });

  fc.assert(property, PARAMETERS);
});

test('returns the same rule in any letter case', () => {
  const property = fc.property(textArbitrary, (text) => {
    expect(parseRepeatPhrase(text.toUpperCase()).repeat).toEqual(parseRepeatPhrase(text).repeat);
  });

  fc.assert(property, PARAMETERS);
});

test.each([' ', '.', '- ', 'mon ', 'once '])(
  'finds the phrase after a long run of %j',
  (fragment) => {
    const { repeat } = parseRepeatPhrase(`Mop ${fragment.repeat(20_000)} every 3 days`);

    expect(repeat).toMatchObject({ unit: 'day', interval: 3 });
  },
);
