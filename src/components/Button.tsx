import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { ColorName } from '../theme/createTheme';
import { SIZES } from '../theme/scales';
import { FIXED_LAYOUT_FONT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { getHitSlop, Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundClass: 'bg-accent', color: 'onAccent' },
  tonal: { backgroundClass: 'bg-accentContainer', color: 'accent' },
  danger: { backgroundClass: 'bg-dangerContainer', color: 'danger' },
  text: { backgroundClass: 'bg-transparent', color: 'accent' },
} satisfies Record<string, { backgroundClass: string; color: ColorName }>;

const SIZE_CLASSES = {
  regular: 'min-h-button rounded-button px-3.5',
  compact: 'min-h-chip rounded-iconButton px-5',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { backgroundClass, color } = VARIANTS[variant];
  const isCompact = size === 'compact';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      isBusy={isLoading}
      isDisabled={isDisabled}
      hitSlop={isCompact ? getHitSlop(SIZES.chip) : undefined}
      className={`justify-center py-2 ${SIZE_CLASSES[size]} ${backgroundClass} ${className}`}
    >
      {/* The label stays in the layout while loading, so the button keeps its size. */}
      <View
        className={`flex-row items-center justify-center gap-2 ${isLoading ? 'opacity-0' : ''}`}
      >
        {icon && <Icon name={icon} color={color} />}
        <Text
          variant={isCompact ? 'secondary' : 'row'}
          weight="bold"
          color={color}
          maxFontSizeMultiplier={isCompact ? FIXED_LAYOUT_FONT_SCALE : undefined}
          className="shrink text-center"
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <View aria-hidden className="absolute inset-0 items-center justify-center">
          <ActivityIndicator color={colors[color]} />
        </View>
      )}
    </Touchable>
  );
}
