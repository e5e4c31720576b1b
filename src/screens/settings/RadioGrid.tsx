import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../theme/scales';
import { getColumnCount, GRID_INSET_PX } from './optionGrid';

interface RadioGridProps {
  accessibilityLabel: string;
  minColumnWidthPx: number;
  /** The radio buttons, each with a key. */
  children: ReactElement[];
}

/** A radio group inside a `Card`. It wraps where a single row would squeeze its options. */
export function RadioGrid({
  accessibilityLabel,
  minColumnWidthPx,
  children,
}: RadioGridProps): ReactElement {
  const { width } = useWindowDimensions();
  const columnCount = getColumnCount(children.length, minColumnWidthPx, width);
  // Rounded down: with widths that sum to exactly 100%, a rounding error can wrap the last cell.
  const columnPercentage = Math.floor(999 / columnCount) / 10;
  return (
    <View
      role="radiogroup"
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
