import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { AssigneeDot } from '../../../components/AssigneeDot';
import { CheckCircle } from '../../../components/CheckCircle';
import { Icon } from '../../../components/Icon';
import { RowHighlight } from '../../../components/RowHighlight';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { AssigneeRole } from '../../../domain/members/assignee';
import type { Task } from '../../../domain/tasks/task';
import { isJustCompleted } from '../../../domain/tasks/task';
import { useListState } from '../../../hooks/useApp';
import { useToday } from '../../../hooks/useCalendar';
import { usePartnerName } from '../../../hooks/useMembers';
import { selectMemberIds } from '../../../store/taskSelectors';
import { useTheme } from '../../../theme/useTheme';
import { describeTask } from '../../shared/describeTask';
import { getAccessibilityActionProps, type RowAction } from '../../shared/rowActions';
import { TaskBadges } from '../../shared/TaskBadges';
import { TaskTitle } from '../../shared/TaskTitle';
import type { HighlightColor } from '../useHighlights';

interface TaskCardProps {
  task: Task;
  assignee: AssigneeRole;
  highlightColor: HighlightColor | undefined;
  screenReaderActions: RowAction[];
  onComplete: () => void;
  onPress: () => void;
  ref: Ref<View>;
}

function NotesPreview({ notes }: { notes: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="notes" size={16} />
      <Text variant="caption" color="textSecondary" numberOfLines={1} className="flex-1">
        {notes}
      </Text>
    </View>
  );
}

/** The content of a row. It is one screen reader element, whose actions replace the circle. */
export function TaskCard(props: TaskCardProps): ReactElement {
  const { task, assignee, highlightColor, screenReaderActions, onComplete, ...touchableProps } =
    props;
  const { shadows } = useTheme();
  const today = useToday();
  const partnerName = usePartnerName();
  const { memberId } = useListState(selectMemberIds);
  const isChecked = isJustCompleted(task, today);
  const description = describeTask(task, { assignee, partnerName, today });
  return (
    <View className="min-h-row flex-row rounded-row bg-surface" style={shadows.row}>
      {highlightColor && <RowHighlight key={task.lastEventId} color={highlightColor} />}
      <Touchable
        aria-hidden
        accessibilityLabel={`Complete ${task.title}`}
        onPress={onComplete}
        className="justify-center pl-3.5 pr-3"
      >
        <CheckCircle
          isChecked={isChecked}
          color={task.lastDoneBy === memberId ? 'me' : 'partner'}
        />
      </Touchable>
      <Touchable
        {...touchableProps}
        {...getAccessibilityActionProps(screenReaderActions)}
        accessibilityLabel={task.notes ? `${description}, has notes` : description}
        accessibilityHint="Opens the task"
        className="flex-1 flex-row items-center gap-3 py-2.5 pr-[18px]"
      >
        <View className="flex-1 gap-1">
          <TaskTitle title={task.title} isChecked={isChecked} />
          <TaskBadges task={task} today={today} />
          {task.notes ? <NotesPreview notes={task.notes} /> : null}
        </View>
        <AssigneeDot assignee={assignee} />
      </Touchable>
    </View>
  );
}
