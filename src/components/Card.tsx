import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '../theme/useTheme';

interface CardProps extends ViewProps {
  hasPadding?: boolean;
}

export function Card({
  hasPadding = true,
  className = '',
  style,
  ...viewProps
}: CardProps): ReactElement {
  const { shadows } = useTheme();
  return (
    <View
      className={`rounded-card bg-surface ${hasPadding ? 'p-card' : ''} ${className}`}
      style={[shadows.row, style]}
      {...viewProps}
    />
  );
}
