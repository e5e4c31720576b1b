import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TONE_BACKGROUND_CLASSES, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'accent' }: IconTileProps): ReactElement {
  return (
    <View
      className={`size-[72px] items-center justify-center rounded-card ${TONE_BACKGROUND_CLASSES[tone]}`}
    >
      <Icon name={icon} size={36} color={tone} />
    </View>
  );
}
