import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { SIGN_IN_METHOD_LABELS } from '../../domain/account/account';
import { useFeedback, useListState, useServices } from '../../hooks/useApp';
import { usePartnerName } from '../../hooks/useMembers';
import { LeaveListSheet } from '../shared/LeaveListSheet';
import { useTaskExport } from './useTaskExport';

export function ListAndAccountSettings(): ReactElement {
  const navigation = useNavigation();
  const { config, sharing } = useServices();
  const feedback = useFeedback();
  const partnerName = usePartnerName();
  const hasPartner = partnerName !== null;
  const signInMethod = useListState((state) => state.session.account?.method);
  const { isExporting, exportTasks } = useTaskExport();
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);

  function openPrivacyPage(): void {
    const url = `${config.linkOrigin}/privacy`;
    sharing.openWebPage(url).catch(() => feedback.showMessage(`Couldn’t open ${url}`));
  }

  return (
    <View>
      <SectionLabel label="List and account" />
      <RowGroup>
        <LinkRow
          icon="person-outline"
          label="Account"
          value={signInMethod ? `Saved with ${SIGN_IN_METHOD_LABELS[signInMethod]}` : 'Not saved'}
          onPress={() => navigation.navigate('Account')}
        />
        <LinkRow
          icon={hasPartner ? 'people-outline' : 'person-add-alt'}
          label={hasPartner ? 'Partner' : 'Invite'}
          value={partnerName ?? 'Share or join'}
          onPress={() => navigation.navigate('Invite')}
        />
        <LinkRow
          icon="ios-share"
          label="Export tasks"
          isDisabled={isExporting}
          onPress={() => void exportTasks()}
        />
        <LinkRow icon="lock-outline" label="Privacy" onPress={openPrivacyPage} />
        {hasPartner && (
          <LinkRow
            icon="logout"
            label="Leave list"
            variant="danger"
            onPress={() => setIsConfirmingLeave(true)}
          />
        )}
      </RowGroup>
      <LeaveListSheet isVisible={isConfirmingLeave} onClose={() => setIsConfirmingLeave(false)} />
    </View>
  );
}
