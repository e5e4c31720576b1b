import type { ReactElement } from 'react';

import { TabHeader } from '../../components/TabHeader';
import { useListState } from '../../hooks/useApp';
import {
  selectRecurringSections,
  type RecurringSection,
  type RecurringSections,
} from '../../store/recurringSelectors';
import { ListSectionLabel } from '../shared/ListSectionLabel';

const SECTION_LABELS: Record<RecurringSection, string> = { ready: 'Ready', comingUp: 'Coming up' };

/** Returns "2 ready, 3 coming up", leaving out an empty section. */
function getOverline({ ready, comingUp }: RecurringSections): string {
  const counts: string[] = [];
  if (ready.length > 0) counts.push(`${ready.length} ready`);
  if (comingUp.length > 0) counts.push(`${comingUp.length} coming up`);
  return counts.length > 0 ? counts.join(', ') : 'Chores that come back';
}

export function RecurringHeader(): ReactElement {
  const overline = useListState((state) => getOverline(selectRecurringSections(state)));
  return <TabHeader overline={overline} title="Recurring" className="pb-1.5" />;
}

export function RecurringSectionHeading({ section }: { section: RecurringSection }): ReactElement {
  const taskCount = useListState((state) => selectRecurringSections(state)[section].length);
  return <ListSectionLabel label={SECTION_LABELS[section]} count={taskCount} />;
}
