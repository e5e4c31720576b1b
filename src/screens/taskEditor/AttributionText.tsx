import type { ReactElement } from 'react';

import { Text } from '../../components/Text';
import { formatWeekdayDate } from '../../domain/dates/dateLabel';
import { getLastCompletion } from '../../domain/history/lastCompletion';
import { getActorRole } from '../../domain/members/assignee';
import { describeActor } from '../../domain/members/memberLabel';
import { isRecurring, type Task } from '../../domain/tasks/task';
import { useListState } from '../../hooks/useApp';
import { useTimeZone, useToday } from '../../hooks/useCalendar';
import { usePartnerName } from '../../hooks/useMembers';
import { selectMemberIds } from '../../store/taskSelectors';

/** "Added by Sam · Last done by you, Sun 10 Jan" */
export function AttributionText({ task }: { task: Task }): ReactElement {
  const memberIds = useListState(selectMemberIds);
  const timeZone = useTimeZone();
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
