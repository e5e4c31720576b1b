import { assignMemberColor } from './memberColors';

const INDEXES = { myColorIndex: 0, partnerColorIndex: 1 };

test.each([
  ['me', { myColorIndex: 4, partnerColorIndex: 1 }],
  ['partner', { myColorIndex: 0, partnerColorIndex: 4 }],
] as const)('gives an unused color to %s', (member, expectedIndexes) => {
  expect(assignMemberColor(INDEXES, member, 4)).toEqual(expectedIndexes);
});

test.each([
  ['me', 1],
  ['partner', 0],
] as const)('swaps the colors when %s gets color %d from the other', (member, colorIndex) => {
  expect(assignMemberColor(INDEXES, member, colorIndex)).toEqual({
    myColorIndex: 1,
    partnerColorIndex: 0,
  });
});

test('changes nothing for the current color', () => {
  expect(assignMemberColor(INDEXES, 'me', 0)).toEqual(INDEXES);
});
