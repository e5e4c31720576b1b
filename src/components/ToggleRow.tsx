import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';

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
  const isTextLarge = useIsTextLarge();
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
      {icon && !isTextLarge && <Icon name={icon} />}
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
