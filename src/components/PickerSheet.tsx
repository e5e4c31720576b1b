import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface PickerSheetProps {
  title: string;
  description?: string;
  isVisible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with a heading over a set of choices. */
export function PickerSheet({
  title,
  description,
  isVisible,
  onClose,
  children,
}: PickerSheetProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} accessibilityLabel={title}>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {description ? (
        <Text variant="secondary" color="textSecondary" className="mt-1 text-center">
          {description}
        </Text>
      ) : null}
      <View className="mt-4 gap-rowGap">{children}</View>
      <Button label="Cancel" variant="text" onPress={onClose} className="-mb-2 mt-1" />
    </Sheet>
  );
}
