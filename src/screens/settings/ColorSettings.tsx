import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { assignMemberColor } from '../../domain/members/memberColors';
import { useClient, useFeedback, usePreferences } from '../../hooks/useApp';
import { useDisplayName, usePartnerName } from '../../hooks/useMembers';
import { ColorPicker } from './ColorPicker';

export function ColorSettings(): ReactElement {
  const { preferencesStore } = useClient();
  const feedback = useFeedback();
  const displayName = useDisplayName();
  const partnerName = usePartnerName();
  const { myColorIndex, partnerColorIndex } = usePreferences();

  function selectColor(member: 'me' | 'partner', colorIndex: number): void {
    const indexes = assignMemberColor({ myColorIndex, partnerColorIndex }, member, colorIndex);
    preferencesStore.setState(indexes);
    if (indexes.myColorIndex === partnerColorIndex) feedback.announceText('Colours swapped');
  }

  return (
    <View>
      <SectionLabel label="Colours" />
      <Card hasPadding={false} className="gap-3 px-card pb-3 pt-card">
        <ColorPicker
          label="My colour"
          colorIndex={myColorIndex}
          otherMember={{ name: partnerName, colorIndex: partnerColorIndex }}
          onChange={(colorIndex) => selectColor('me', colorIndex)}
        />
        <ColorPicker
          label={`${partnerName ?? 'Partner'}’s colour`}
          colorIndex={partnerColorIndex}
          otherMember={{ name: displayName, colorIndex: myColorIndex }}
          onChange={(colorIndex) => selectColor('partner', colorIndex)}
        />
      </Card>
    </View>
  );
}
