import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useApp';
import { usePartnerName } from '../../hooks/useMembers';
import { TabScreen } from '../shared/TabScreen';
import { ColorSettings } from './ColorSettings';
import { ListAndAccountSettings } from './ListAndAccountSettings';
import { NotificationSettings } from './NotificationSettings';
import { ProfileCard } from './ProfileCard';
import { ThemeSettings } from './ThemeSettings';

export function SettingsScreen(): ReactElement {
  const { config } = useServices();
  const partnerName = usePartnerName();
  const overline = partnerName === null ? 'Just you for now' : `Sharing with ${partnerName}`;
  return (
    <TabScreen title="Settings">
      {(scrollProps) => (
        <ScrollView
          {...scrollProps}
          // Without it, this view takes the first tap in a sheet to dismiss the keyboard.
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
        >
          <TabHeader overline={overline} title="Settings" className="pb-3" />
          <ProfileCard />
          <ColorSettings />
          <ThemeSettings />
          <NotificationSettings />
          <ListAndAccountSettings />
          <View className="items-center gap-1 pt-6">
            <BrandMark width={42} />
            <Text variant="caption" color="textSecondary">
              {`Eitherway ${config.version}`}
            </Text>
          </View>
        </ScrollView>
      )}
    </TabScreen>
  );
}
