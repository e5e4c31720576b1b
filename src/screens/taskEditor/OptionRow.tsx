import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

interface OptionRowProps {
  icon: IconName;
  label: string;
  detail?: string;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

/** One choice in a `PickerSheet`. */
export function OptionRow({
  icon,
  label,
  detail,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      accessibilityLabel={detail ? `${label}, ${detail}` : label}
      onPress={onPress}
      className={`min-h-row flex-row items-center gap-3 rounded-button px-card py-2 ${isSelected ? 'bg-accentContainer' : 'bg-background'}`}
    >
      <Icon name={icon} color="accent" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="row">{label}</Text>
        {detail ? (
          <Text variant="secondary" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {isSelected && <Icon name="check" color="accent" />}
    </Touchable>
  );
}
