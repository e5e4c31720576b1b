import type { ReactElement } from 'react';

import { Text } from '../../components/Text';
import { getActorRole } from '../../domain/assignee';
import { describeActor, getLastCompletion } from '../../domain/attribution';
import { formatWeekdayDate } from '../../domain/dateLabel';
import { isRecurring, type Task } from '../../domain/task';
import { useListState } from '../../hooks/useApp';
import { usePartnerName } from '../../hooks/useMembers';
import { useToday } from '../../hooks/useToday';
import { selectMemberIds } from '../../store/taskSelectors';

/** "Added by Sam · Last done by you, Sun 10 Jan" */
export function AttributionText({ task }: { task: Task }): ReactElement {
  const memberIds = useListState(selectMemberIds);
  const timeZone = useListState((state) => state.timeZone);
  const partnerName = usePartnerName();
  const today = useToday();

  const parts = [`Added by ${describeActor(getActorRole(task.createdBy, memberIds), partnerName)}`];
  const completion = getLastCompletion(task, memberIds, timeZone);
  if (completion) {
    const prefix = isRecurring(task) ? 'Last done' : 'Done';
    const completerName = describeActor(completion.actor, partnerName);
    parts.push(`${prefix} by ${completerName}, ${formatWeekdayDate(completion.date, today)}`);
  }
  return (
    <Text variant="caption" color="textSecondary" className="pt-3 text-center">
      {parts.join(' · ')}
    </Text>
  );
}
