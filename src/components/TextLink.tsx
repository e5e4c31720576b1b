import type { ReactElement } from 'react';

import type { ColorName } from '../theme/createTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  /** Secondary text before the label, as in "New phone? Sign in". */
  prefix?: string;
  icon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
  /** Defaults to the visible text. */
  accessibilityLabel?: string;
  className?: string;
}

export function TextLink({
  label,
  prefix,
  icon,
  color = 'accent',
  accessibilityLabel = prefix ? `${prefix} ${label}` : label,
  className = '',
  ...touchableProps
}: TextLinkProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      className={`min-h-touchTarget min-w-touchTarget flex-row items-center justify-center gap-1 ${className}`}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="secondary" color="textSecondary" className="shrink text-center">
        {prefix ? `${prefix} ` : null}
        <Text variant="secondary" weight="bold" color={color}>
          {label}
        </Text>
      </Text>
    </Touchable>
  );
}
