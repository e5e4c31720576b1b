import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface EmptyStateProps {
  /** An `IconTile` or the `BrandMark`. */
  illustration: ReactElement;
  title: string;
  /** A string, or nested `Text` elements. */
  message?: ReactNode;
  children?: ReactNode;
  className?: string;
}

/** A centered illustration, heading and message, for an empty list or the top of a flow. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
  className = '',
}: EmptyStateProps): ReactElement {
  return (
    <View className={`items-center ${className}`}>
      {illustration}
      <Text variant="heading" className="mt-4 max-w-full text-center">
        {title}
      </Text>
      {message ? (
        <Text
          variant="secondary"
          color="textSecondary"
          className="mt-1 w-full max-w-[300px] text-center"
        >
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
