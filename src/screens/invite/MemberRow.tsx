import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';

interface MemberRowProps {
  name: string;
  member: 'me' | 'partner';
  caption: string;
}

export function MemberRow({ name, member, caption }: MemberRowProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${name}, ${caption}`}
      className="flex-row items-center gap-3 py-3"
    >
      <Avatar name={name} member={member} size="extraLarge" />
      <View className="flex-1">
        <Text variant="row">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
    </View>
  );
}
