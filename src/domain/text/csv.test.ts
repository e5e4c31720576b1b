import Papa from 'papaparse';

import { formatCsv } from './csv';

function roundTripCell(text: string) {
  const csv = formatCsv(['Title', 'Status'], [{ Title: text, Status: 'Open' }]);
  return Papa.parse<{ Title: string }>(csv, { header: true, delimiter: ',' }).data[0].Title;
}

test('starts with the UTF-8 byte order mark', () => {
  const bytes = Buffer.from(formatCsv(['Title'], [{ Title: 'Buy milk' }]));

  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('leaves a null or missing cell empty', () => {
  expect(formatCsv(['A', 'B', 'C'], [{ C: 'c', B: null }])).toBe('\uFEFF"A","B","C"\r\n,,"c"');
});

test.each([
  '=1+1',
  '+44 20 7946 0000',
  '-2 eggs',
  '@home',
  '=1+1\nsecond line',
  '- eggs\r\n- milk',
  '=1+1\u2028second line',
  '\t=1+1',
  '\r=1+1',
  '\n=1+1',
  ' =1+1',
  '＝1+1',
])('marks %j as text', (text) => {
  expect(roundTripCell(text)).toBe(`'${text}`);
});

test.each([
  'Crème brûlée 🎂',
  '洗濯する',
  'Eggs, milk; bread',
  'The "good" pan',
  'a",=1+1',
  'First line\n- second line',
  '1 + 1 = 2',
])('keeps %j unchanged', (text) => {
  expect(roundTripCell(text)).toBe(text);
});
