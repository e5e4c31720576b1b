import type { ReactElement } from 'react';

import type { AssigneeRole } from '../../../domain/members/assignee';
import { useListState } from '../../../hooks/useApp';
import { selectTaskSections } from '../../../store/taskSelectors';
import { ListSectionLabel } from '../../shared/ListSectionLabel';

export const SECTION_LABELS: Record<AssigneeRole, string> = {
  me: 'Mine',
  partner: 'Theirs',
  either: 'Either',
};

export function SectionHeading({ assignee }: { assignee: AssigneeRole }): ReactElement {
  const taskCount = useListState((state) => selectTaskSections(state)[assignee].length);
  return <ListSectionLabel label={SECTION_LABELS[assignee]} count={taskCount} />;
}
