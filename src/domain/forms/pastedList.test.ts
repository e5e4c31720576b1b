import { parsePastedList } from './pastedList';

test.each([
  ['LF', '\n'],
  ['CR', '\r'],
  ['CRLF', '\r\n'],
  ['VT', '\v'],
  ['FF', '\f'],
  ['NEL', '\u0085'],
  ['U+2028', '\u2028'],
  ['U+2029', '\u2029'],
])('splits lines at %s', (_name, lineBreak) => {
  expect(parsePastedList(`Milk${lineBreak}Eggs${lineBreak}`)).toEqual(['Milk', 'Eggs']);
});

describe.each([
  ['bullet', ['- ', '-', '* ', '*', '+ ', '– ', '• ', '•', '\t◦\t', '⁃ ', '▪\uFE0F ']],
  ['Word marker', ['·\t', 'o\t', '§\t', '\uF0B7\t', '1.\t', 'a.\t', 'B.\t', 'iv.\t']],
  ['WhatsApp marker', ['•\u2060  \u2060', '\u20601.\u2060 \u2060', '\u200E- ']],
  [
    'number',
    ['1. ', '1.', '100. ', '1.2. ', '2) ', '(3) ', 'b) ', '4 - ', '5: ', '1\uFE0F\u20E3 '],
  ],
  ['checkbox', ['[ ] ', '[] ', '[x] ', '[X]', '☐ ', '☑\uFE0F ', '✓ ', '✅ ', '🔲 ']],
  ['nested marker', ['- [ ] ', '  * [x] ', '1. [ ] ', '-[ ] ', '- 1. ', '• ☐ ', '- - ']],
  ['padding', ['\uFEFF', '\uFEFF- ', '\u200B', '\u00A0\u00A0', '-\u00A0']],
])('a leading %s', (_kind, prefixes) => {
  test.each(prefixes)('%j is removed', (prefix) => {
    expect(parsePastedList(`${prefix}Buy milk\nEggs`)).toEqual(['Buy milk', 'Eggs']);
  });
});

test.each([' \t', '\u200B', '\u2060 ', '\0'])('removes the trailing padding %j', (padding) => {
  expect(parsePastedList(`Buy milk${padding}`)).toEqual(['Buy milk']);
});

test.each(['', '  ', '\u200B', '-', '•', '3.', '- [ ]', '---', '***'])(
  'omits the line %j',
  (line) => {
    expect(parsePastedList(`Milk\n${line}\nEggs`)).toEqual(['Milk', 'Eggs']);
  },
);

describe.each([
  '1.5 kg flour',
  '2 bags of litter',
  '1 - 2 onions',
  '-5 degrees',
  '-£20 refund',
  '10:30 dentist',
  '+44 20 7946 0000',
  '*Urgent* call the vet',
  '[Garden] mow',
  '#2 pencils',
  'J. Smith’s birthday',
  'e.g. bread',
  'o rings for the tap',
  '👨\u200D👩\u200D👧 photo 👩\u200D🎨',
  'Flowers ❤\uFE0F',
  '买牛奶',
])('the text %j', (text) => {
  test('is kept without a marker', () => {
    expect(parsePastedList(text)).toEqual([text]);
  });

  test('is kept after a bullet', () => {
    expect(parsePastedList(`- ${text}`)).toEqual([text]);
  });
});

test('collapses inner whitespace', () => {
  expect(parsePastedList('Milk\t2  pints')).toEqual(['Milk 2 pints']);
});

test('keeps duplicate lines', () => {
  expect(parsePastedList('Milk\nMilk')).toEqual(['Milk', 'Milk']);
});

test.each(['5: pick up the keys', '9 - dentist', '(2) pints of milk', '15. March dentist'])(
  'keeps the number of the single line %j',
  (line) => {
    expect(parsePastedList(`${line}\n`)).toEqual([line]);
  },
);
