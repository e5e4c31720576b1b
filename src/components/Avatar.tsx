import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ActorRole } from '../domain/assignee';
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

/** Returns the first code point of `name` in upper case, so a surrogate pair stays whole. */
export function getInitial(name: string): string {
  return Array.from(name.trim().toUpperCase())[0] ?? '';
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
