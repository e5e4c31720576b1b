import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FIXED_LAYOUT_FONT_SCALE } from '../theme/typography';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

interface ToggleRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  icon?: IconName;
  description?: string;
  isDisabled?: boolean;
}

export function ToggleRow({
  label,
  isOn,
  onChange,
  icon,
  description,
  isDisabled,
}: ToggleRowProps): ReactElement {
  // With large text, the label needs the icon's width to keep its words whole.
  const hasRoomForIcon = useWindowDimensions().fontScale <= FIXED_LAYOUT_FONT_SCALE;
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={label}
      accessibilityHint={description}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className="min-h-button flex-row items-center gap-3 py-2"
    >
      {icon && hasRoomForIcon && <Icon name={icon} />}
      <View className="flex-1">
        <Text>{label}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      <Toggle isOn={isOn} />
    </Touchable>
  );
}
