import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getHitSlop, Touchable } from '../../components/Touchable';
import { SIZES } from '../../theme/scales';

interface SelectButtonProps {
  label: string;
  value: string;
  onPress: () => void;
}

/** Shows `value`, and opens the sheet that changes it. Only the screen reader gets `label`. */
export function SelectButton({ label, value, onPress }: SelectButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={`${label}, ${value}`}
      onPress={onPress}
      hitSlop={getHitSlop(SIZES.chip)}
      // The width fits "months", so the stepper beside it stays still when the unit turns plural.
      className="min-h-chip min-w-[102px] flex-row items-center justify-between rounded-iconButton bg-surfaceVariant pl-3.5 pr-2"
    >
      <Text variant="row">{value}</Text>
      <Icon name="expand-more" color="textPrimary" />
    </Touchable>
  );
}
