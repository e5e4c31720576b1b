import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '../../../components/SectionLabel';
import type { AssigneeRole } from '../../../domain/assignee';
import { useListState } from '../../../hooks/useApp';
import { selectTaskSections } from '../../../store/taskSelectors';

export const SECTION_LABELS: Record<AssigneeRole, string> = {
  me: 'Mine',
  partner: 'Theirs',
  either: 'Either',
};

export function SectionHeading({ assignee }: { assignee: AssigneeRole }): ReactElement {
  const taskCount = useListState((state) => selectTaskSections(state)[assignee].length);
  // The item above ends in a row gap, which counts toward the space above a section.
  return (
    <View className="-mt-rowGap">
      <SectionLabel label={SECTION_LABELS[assignee]} count={taskCount} />
    </View>
  );
}
