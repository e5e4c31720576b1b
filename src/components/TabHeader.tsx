import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface TabHeaderProps {
  overline: string;
  title: string;
  /** Wraps below the title when both do not fit on one line. */
  trailing?: ReactNode;
  className?: string;
}

/** The header of a tab. The screen supplies the top inset, the gutter and the space below. */
export function TabHeader({
  overline,
  title,
  trailing,
  className = '',
}: TabHeaderProps): ReactElement {
  return (
    <View
      className={`flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 pt-2 ${className}`}
    >
      <View className="max-w-full">
        <Text variant="secondary" color="textSecondary">
          {overline}
        </Text>
        <Text variant="title">{title}</Text>
      </View>
      {trailing ? <View className="max-w-full">{trailing}</View> : null}
    </View>
  );
}
