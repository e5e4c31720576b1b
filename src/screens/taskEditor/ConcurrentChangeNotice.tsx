import type { ReactElement } from 'react';

import type { IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { formatRelativeDatePhrase } from '../../domain/dates/dateLabel';
import { getLaterDate } from '../../domain/dates/localDate';
import { getLastCompletion } from '../../domain/history/lastCompletion';
import { describeActor } from '../../domain/members/memberLabel';
import type { ConcurrentChange } from '../../domain/tasks/concurrentChange';
import { getEffectiveDueDate, type Task } from '../../domain/tasks/task';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useClient, useFeedback, useListState } from '../../hooks/useApp';
import { useTimeZone, useToday } from '../../hooks/useCalendar';
import { usePartnerName } from '../../hooks/useMembers';
import { selectMemberIds } from '../../store/taskSelectors';

interface ConcurrentChangeNoticeProps {
  change: ConcurrentChange;
  task: Task;
  /** Called when the member chooses to go on with the task's current occurrence. */
  onAccept: () => void;
}

interface NoticeContent {
  icon: IconName;
  title: string;
  message: string;
  actionLabel?: string;
  onPress?: () => void;
}

/** Says what happened to the task on another device while its editor was open. */
export function ConcurrentChangeNotice({
  change,
  task,
  onAccept,
}: ConcurrentChangeNoticeProps): ReactElement {
  const { commands } = useClient();
  const feedback = useFeedback();
  const today = useToday();
  const timeZone = useTimeZone();
  const completion = getLastCompletion(task, useListState(selectMemberIds), timeZone);
  const completerName = describeActor(completion?.actor ?? 'partner', usePartnerName());
  const dueDate = getLaterDate(getEffectiveDueDate(task) ?? today, today);

  function restoreTask(): void {
    commands.restoreTask(task.id);
    feedback.announceText('The task is back on the list');
  }

  const nextOccurrence = {
    message: `It’s next due ${formatRelativeDatePhrase(dueDate, today)}.`,
    actionLabel: 'Got it',
    onPress: onAccept,
  };
  const contentByChange: Record<ConcurrentChange, NoticeContent> = {
    deleted: {
      icon: 'delete-outline',
      title: 'This task was deleted',
      message: 'Put it back on the list to save any changes.',
      actionLabel: 'Restore',
      onPress: restoreTask,
    },
    completed: {
      icon: 'task-alt',
      title: `Completed by ${completerName}`,
      message: 'It has moved to Done. You can still save changes.',
    },
    occurrenceCompleted: {
      icon: 'task-alt',
      title: `Completed by ${completerName}`,
      ...nextOccurrence,
    },
    occurrenceSkipped: { icon: 'redo', title: 'This one was skipped', ...nextOccurrence },
    rescheduled: { icon: 'event', title: 'The date has changed', ...nextOccurrence },
  };
  const content = contentByChange[change];
  const announcement = `${content.title}. ${content.message}`;
  useAnnouncement(announcement);

  return (
    <Notice
      {...content}
      tone={change === 'deleted' ? 'warning' : 'accent'}
      className="mx-gutter my-1.5"
    />
  );
}
