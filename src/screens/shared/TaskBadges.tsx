import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { formatRelativeDate } from '../../domain/dateLabel';
import { getOverdueDate } from '../../domain/recurrence';
import { formatRepeatRule } from '../../domain/repeatLabel';
import { getRepeatRule, type Task } from '../../domain/task';
import type { LocalDate } from '../../domain/time';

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
