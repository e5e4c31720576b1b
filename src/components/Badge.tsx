import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_BACKGROUND_CLASSES, type Tone } from './tones';

const SIZE_CLASSES = {
  regular: 'gap-1 rounded-xl px-[7px] py-0.5',
  large: 'gap-1.5 rounded-2xl px-2.5 py-1.5',
};

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  size?: keyof typeof SIZE_CLASSES;
}

export function Badge({
  label,
  tone = 'accent',
  icon,
  size = 'regular',
}: BadgeProps): ReactElement {
  return (
    <View
      className={`max-w-full flex-row items-center self-start ${SIZE_CLASSES[size]} ${TONE_BACKGROUND_CLASSES[tone]}`}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="caption" weight="medium" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
