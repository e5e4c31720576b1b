import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_BACKGROUND_CLASSES, type Tone } from './tones';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'info-outline',
  warning: 'warning-amber',
  danger: 'error-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole notice a button, marked by `actionLabel` or else by a chevron. */
  onPress?: () => void;
  actionLabel?: string;
  className?: string;
}

export function Notice({
  message,
  title,
  tone = 'warning',
  icon = DEFAULT_ICONS[tone],
  onPress,
  actionLabel,
  className = '',
}: NoticeProps): ReactElement {
  const accessibilityLabel = [title, message, actionLabel].filter(Boolean).join(', ');
  const containerClass = `min-h-touchTarget flex-row items-center gap-2.5 rounded-field px-3 py-2.5 ${TONE_BACKGROUND_CLASSES[tone]} ${className}`;
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <View className="flex-1">
        {title ? (
          <Text variant="secondary" weight="bold" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant={title ? 'caption' : 'secondary'} color={tone}>
          {message}
        </Text>
        {actionLabel ? (
          <Text variant="secondary" weight="bold" color={tone} className="mt-0.5">
            {actionLabel}
          </Text>
        ) : null}
      </View>
      {onPress && !actionLabel && <Icon name="chevron-right" color={tone} />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="alert" aria-label={accessibilityLabel} className={containerClass}>
        {content}
      </View>
    );
  }
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} className={containerClass}>
      {content}
    </Touchable>
  );
}
