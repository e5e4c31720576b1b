import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkRowProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  value?: string;
  /** A `danger` row starts an action instead of navigating, so it has no chevron. */
  variant?: 'default' | 'danger';
  isDisabled?: boolean;
}

export function LinkRow({
  label,
  icon,
  value,
  variant = 'default',
  ...touchableProps
}: LinkRowProps): ReactElement {
  const isDanger = variant === 'danger';
  return (
    <Touchable
      accessibilityLabel={value ? `${label}, ${value}` : label}
      className="min-h-button flex-row items-center gap-3 py-2"
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={isDanger ? 'danger' : 'textSecondary'} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text color={isDanger ? 'danger' : 'textPrimary'} className="max-w-full">
          {label}
        </Text>
        {value ? (
          <Text variant="secondary" color="textSecondary" numberOfLines={1} className="max-w-full">
            {value}
          </Text>
        ) : null}
      </View>
      {!isDanger && <Icon name="chevron-right" />}
    </Touchable>
  );
}
