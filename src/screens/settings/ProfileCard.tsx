import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DEFAULT_DISPLAY_NAME } from '../../domain/members/member';
import { useListState } from '../../hooks/useApp';
import { useDisplayName } from '../../hooks/useMembers';
import { selectIsAccountSaved } from '../../store/sessionSelectors';
import { DisplayNameSheet } from './DisplayNameSheet';

export function ProfileCard(): ReactElement {
  const navigation = useNavigation();
  const displayName = useDisplayName();
  const isAccountSaved = useListState(selectIsAccountSaved);
  const [isEditingName, setIsEditingName] = useState(false);
  return (
    <Card hasPadding={false}>
      <Touchable
        accessibilityLabel={`Display name, ${displayName}`}
        accessibilityHint="Changes your name"
        onPress={() => setIsEditingName(true)}
        className="flex-row items-center gap-3 px-card py-3.5"
      >
        <Avatar name={displayName} member="me" size="extraLarge" />
        <View className="flex-1">
          <Text variant="barTitle" role="none" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {displayName === DEFAULT_DISPLAY_NAME ? 'Add your name' : 'Display name'}
          </Text>
        </View>
        <Icon name="edit" />
      </Touchable>
      {!isAccountSaved && (
        <Notice
          title="Save your account"
          message="Or you lose this list if you reinstall."
          onPress={() => navigation.navigate('Account', { intent: 'save' })}
          className="mx-3 mb-3"
        />
      )}
      <DisplayNameSheet isVisible={isEditingName} onClose={() => setIsEditingName(false)} />
    </Card>
  );
}
