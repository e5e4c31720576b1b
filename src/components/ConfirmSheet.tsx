import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { InlineError } from './InlineError';
import { Sheet } from './Sheet';
import type { Tone } from './tones';

interface ConfirmSheetProps {
  isVisible: boolean;
  onClose: () => void;
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: ReactNode;
  /** Content between the message and the actions. */
  children?: ReactNode;
  error?: string | null;
  /** While one action is loading, the others are disabled and the sheet stays open. */
  actions: readonly ButtonProps[];
  cancelLabel?: string;
}

export function ConfirmSheet({
  isVisible,
  onClose,
  icon,
  tone,
  title,
  message,
  children,
  error,
  actions,
  cancelLabel = 'Cancel',
}: ConfirmSheetProps): ReactElement {
  const isBusy = actions.some((action) => action.isLoading);

  function closeUnlessBusy(): void {
    if (!isBusy) onClose();
  }

  return (
    <Sheet isVisible={isVisible} onClose={closeUnlessBusy} accessibilityLabel={title}>
      <View className="gap-4">
        <EmptyState
          illustration={<IconTile icon={icon} tone={tone} />}
          title={title}
          message={message}
        />
        {children}
        <InlineError message={error} className="max-w-full self-center" />
      </View>
      <View className="mt-5 gap-2">
        {actions.map((action) => (
          <Button
            key={action.label}
            {...action}
            isDisabled={action.isDisabled || (isBusy && !action.isLoading)}
          />
        ))}
      </View>
      <Button
        label={cancelLabel}
        variant="text"
        onPress={onClose}
        isDisabled={isBusy}
        className="-mb-2"
      />
    </Sheet>
  );
}
