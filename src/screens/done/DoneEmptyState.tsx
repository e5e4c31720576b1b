import type { ReactElement, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { useHasPartner } from '../../hooks/useMembers';

const TITLE = 'Nothing finished yet.';
const TOP_MARGIN_FRACTION = 0.18;

export function DoneEmptyState({ ref }: { ref: Ref<View> }): ReactElement {
  const marginTop = useWindowDimensions().height * TOP_MARGIN_FRACTION;
  const hasPartner = useHasPartner();
  const message = hasPartner
    ? 'When either of you ticks off a task, it shows up here with who did it.'
    : 'Tick off a task and it shows up here.';
  return (
    <View ref={ref} accessible aria-label={`${TITLE} ${message}`} style={{ marginTop }}>
      <EmptyState illustration={<IconTile icon="task-alt" />} title={TITLE} message={message} />
    </View>
  );
}
