import type { Preferences } from '../preferences';

export type MemberColorIndexes = Pick<Preferences, 'myColorIndex' | 'partnerColorIndex'>;

/** Gives `member` the color `colorIndex`. If the other member has it, the two colors swap. */
export function assignMemberColor(
  { myColorIndex, partnerColorIndex }: MemberColorIndexes,
  member: 'me' | 'partner',
  colorIndex: number,
): MemberColorIndexes {
  const indexes =
    member === 'me'
      ? { myColorIndex: colorIndex, partnerColorIndex }
      : { myColorIndex, partnerColorIndex: colorIndex };
  if (indexes.myColorIndex !== indexes.partnerColorIndex) return indexes;
  return { myColorIndex: partnerColorIndex, partnerColorIndex: myColorIndex };
}
