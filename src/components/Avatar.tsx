import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ActorRole } from '../domain/members/assignee';
import { getInitial } from '../domain/members/memberLabel';
import { Icon } from './Icon';
import { Text } from './Text';

const DIMENSIONS = {
  small: { diameter: 18, fontSize: 11 },
  medium: { diameter: 32, fontSize: 14 },
  large: { diameter: 36, fontSize: 16 },
  extraLarge: { diameter: 44, fontSize: 19 },
};

const BACKGROUND_CLASSES: Record<ActorRole, string> = {
  me: 'bg-me',
  partner: 'bg-partner',
  formerMember: 'bg-surfaceVariant',
};

interface AvatarProps {
  name: string;
  member: ActorRole;
  size?: keyof typeof DIMENSIONS;
}

/** Decorative: the text beside it names the member. */
export function Avatar({ name, member, size = 'medium' }: AvatarProps): ReactElement {
  const { diameter, fontSize } = DIMENSIONS[size];
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${BACKGROUND_CLASSES[member]}`}
      style={{ width: diameter, height: diameter }}
    >
      {member === 'formerMember' ? (
        <Icon name="person" size={fontSize + 3} />
      ) : (
        <Text
          weight="bold"
          color="onMemberColor"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: diameter }}
        >
          {getInitial(name)}
        </Text>
      )}
    </View>
  );
}
