import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export interface SectionLabelProps {
  label: string;
  count?: number;
}

/** A section heading, with the standard space above and below it. */
export function SectionLabel({ label, count }: SectionLabelProps): ReactElement {
  const hasCount = count !== undefined;
  return (
    <View
      accessible
      role="heading"
      aria-label={hasCount ? `${label}, ${count}` : label}
      className="flex-row gap-2 px-1 pb-rowGap pt-section"
    >
      <Text variant="sectionLabel" color="textSecondary" className="shrink">
        {label}
      </Text>
      {hasCount && (
        <Text variant="label" color="textSecondary">
          {count}
        </Text>
      )}
    </View>
  );
}
