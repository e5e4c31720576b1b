import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../theme/scales';
import { GRID_INSET_PX } from './optionGrid';

interface RadioGridProps {
  accessibilityLabel: string;
  columnCount: number;
  /** The radio buttons, each with a key. */
  children: ReactElement[];
}

/** A radio group in equal columns, inside a `Card`. */
export function RadioGrid({
  accessibilityLabel,
  columnCount,
  children,
}: RadioGridProps): ReactElement {
  // Rounded down: with widths that sum to exactly 100%, a rounding error can wrap the last cell.
  const columnPercentage = Math.floor(999 / columnCount) / 10;
  return (
    <View
      role="radiogroup"
      collapsable={false}
      aria-label={accessibilityLabel}
      className="flex-row flex-wrap justify-center gap-y-1"
      style={{ marginHorizontal: GRID_INSET_PX - SPACING.card }}
    >
      {children.map((option) => (
        <View key={option.key} style={{ width: `${columnPercentage}%` }}>
          {option}
        </View>
      ))}
    </View>
  );
}
