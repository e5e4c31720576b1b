import type { ReactElement } from 'react';

import type { ColorName } from '../theme/createTheme';
import { SIZES } from '../theme/scales';
import { Icon, type IconName } from './Icon';
import { getHitSlop, Touchable } from './Touchable';

const VARIANTS = {
  surface: { shapeClass: 'rounded-iconButton bg-surface', iconColor: 'textPrimary' },
  primary: { shapeClass: 'rounded-iconButton bg-accent', iconColor: 'onAccent' },
  plain: { shapeClass: '', iconColor: 'textSecondary' },
} satisfies Record<string, { shapeClass: string; iconColor: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** Overrides the icon color of `variant`. */
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  variant = 'surface',
  color,
  className = '',
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { shapeClass, iconColor } = VARIANTS[variant];
  return (
    <Touchable
      hitSlop={getHitSlop(SIZES.chip)}
      className={`size-chip items-center justify-center ${shapeClass} ${className}`}
      {...touchableProps}
    >
      <Icon name={icon} color={color ?? iconColor} />
    </Touchable>
  );
}
