import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { formatRelativeDate } from '../../domain/dates/dateLabel';
import type { LocalDate } from '../../domain/dates/time';
import { getOverdueDate } from '../../domain/recurrence';
import { formatRepeatRule } from '../../domain/repeat/repeatLabel';
import { getRepeatRule, type Task } from '../../domain/tasks/task';

interface TaskBadgesProps {
  task: Task;
  today: LocalDate;
}

/** The repeat, take-turns and overdue badges of a recurring task. */
export function TaskBadges({ task, today }: TaskBadgesProps): ReactElement | null {
  const repeat = getRepeatRule(task);
  if (repeat === null) return null;
  const overdueDate = getOverdueDate(task, today);
  return (
    <View className="flex-row flex-wrap gap-x-1.5 gap-y-1">
      <Badge icon="repeat" label={formatRepeatRule(repeat)} />
      {task.isAlternating && <Badge icon="swap-horiz" label="Taking turns" />}
      {overdueDate && (
        <Badge
          icon="schedule"
          tone="warning"
          label={`Since ${formatRelativeDate(overdueDate, today)}`}
        />
      )}
    </View>
  );
}
