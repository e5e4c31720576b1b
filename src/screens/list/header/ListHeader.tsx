import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { TabHeader } from '../../../components/TabHeader';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatLongDate } from '../../../domain/dates/dateLabel';
import { useListState } from '../../../hooks/useApp';
import { useToday } from '../../../hooks/useCalendar';
import { selectHasLostCredentials } from '../../../store/syncSelectors';
import { ListPrompt } from './ListPrompt';
import { MemberChips } from './MemberChips';
import { OfflineIndicator } from './OfflineIndicator';
import { UnlistedSyncFailures } from './UnlistedSyncFailures';

interface ListHeaderProps {
  title: string;
  isSolo: boolean;
  isFiltered: boolean;
  onToggleFilter: () => void;
}

function InviteBanner(): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityLabel="Better with two. Invite your partner or roommate."
      onPress={() => navigation.navigate('Invite')}
      className="flex-row items-center gap-2 rounded-card bg-accent py-card pl-5 pr-3.5"
    >
      <View className="flex-1">
        <Text variant="row" weight="bold" color="onAccent">
          Better with two
        </Text>
        <Text variant="secondary" color="onAccent">
          Invite your partner or roommate.
        </Text>
      </View>
      <Icon name="chevron-right" color="onAccent" />
    </Touchable>
  );
}

export const ListHeader = memo(function ListHeader({
  title,
  ...chipProps
}: ListHeaderProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const isStorageFull = useListState((state) => state.isStorageFull);
  const hasLostCredentials = useListState(selectHasLostCredentials);
  return (
    <View className="gap-3 pb-rowGap">
      <TabHeader overline={formatLongDate(today)} title={title} trailing={<OfflineIndicator />} />
      <MemberChips {...chipProps} />
      {isStorageFull && (
        <Notice
          tone="danger"
          icon="storage"
          title="This phone’s storage is full"
          message="Free up some space, or changes that haven’t synced are lost when the app closes."
        />
      )}
      {hasLostCredentials ? (
        <Notice
          title="You’ve been signed out"
          message="Your tasks are still here. Sign in, or carry on with them on a new list."
          onPress={() => navigation.navigate('Account')}
        />
      ) : (
        <ListPrompt />
      )}
      {chipProps.isSolo && !hasLostCredentials && <InviteBanner />}
      <UnlistedSyncFailures />
    </View>
  );
});
