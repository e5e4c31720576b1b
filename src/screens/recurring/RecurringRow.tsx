import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AssigneeDot } from '../../components/AssigneeDot';
import { Avatar } from '../../components/Avatar';
import { CheckCircle } from '../../components/CheckCircle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatRelativeDate, formatRelativeDatePhrase } from '../../domain/dates/dateLabel';
import { getLastCompletion } from '../../domain/history/lastCompletion';
import { assigneeRoleSchema, getAssigneeRole } from '../../domain/members/assignee';
import { describeActor } from '../../domain/members/memberLabel';
import { getEffectiveDueDate, isReady, isJustCompleted } from '../../domain/tasks/task';
import { useListState } from '../../hooks/useApp';
import { useTimeZone, useToday } from '../../hooks/useCalendar';
import { useDisplayName, usePartnerName } from '../../hooks/useMembers';
import { useTaskActions } from '../../hooks/useTaskActions';
import type { RecurringSection } from '../../store/recurringSelectors';
import { selectMemberIds } from '../../store/taskSelectors';
import { useTheme } from '../../theme/useTheme';
import { describeTask } from '../shared/describeTask';
import { getAccessibilityActionProps, getRowActions, type RowAction } from '../shared/rowActions';
import { SyncFailure } from '../shared/SyncFailure';
import { TaskBadges } from '../shared/TaskBadges';
import { TaskTitle } from '../shared/TaskTitle';
import { DateTile } from './DateTile';

interface RecurringRowProps {
  taskId: string;
  section: RecurringSection;
  onOpen: (taskId: string) => void;
  followRow: (taskId: string) => void;
  registerView: (taskId: string, view: View | null) => () => void;
}

/** Reads its own task from the store, so that a change to one task renders one row. */
export const RecurringRow = memo(function RecurringRow({
  taskId,
  section,
  onOpen,
  followRow,
  registerView,
}: RecurringRowProps): ReactElement | null {
  const task = useListState((state) => state.tasks.get(taskId));
  const timeZone = useTimeZone();
  const memberIds = useListState(selectMemberIds);
  const displayName = useDisplayName();
  const partnerName = usePartnerName();
  const today = useToday();
  const actions = useTaskActions();
  const { shadows } = useTheme();
  if (task === undefined) return null;

  const isInReady = section === 'ready';
  // A row that is leaving Ready holds the next occurrence, which a second tap must not complete.
  const isActionable = isInReady ? isReady(task, today) : task.status === 'open';
  const isChecked = isInReady && isJustCompleted(task, today);
  const hasPartner = partnerName !== null;
  const rowActions = isActionable ? getRowActions(task, { actions, hasPartner, today }) : [];

  const assignee = getAssigneeRole(task.assignee, memberIds);
  const dueDate = getEffectiveDueDate(task) ?? today;
  const completion = getLastCompletion(task, memberIds, timeZone);
  const lastDoneText = completion
    ? `Last done by ${describeActor(completion.actor, partnerName)}, ${formatRelativeDate(completion.date, today)}`
    : 'Not done yet';
  const dueText = isInReady ? 'ready' : `due ${formatRelativeDatePhrase(dueDate, today)}`;
  const description = describeTask(task, { assignee, partnerName, today });

  function runWithFocus({ name, run }: RowAction): void {
    const isAssignment = assigneeRoleSchema.safeParse(name).success;
    const isLeavingSection = name === 'delete' || (isInReady && !isAssignment);
    if (isLeavingSection) followRow(taskId);
    run();
  }

  return (
    <View className="pb-rowGap">
      <View className="flex-row rounded-row bg-surface" style={shadows.row}>
        {isInReady && (
          <Touchable
            aria-hidden
            accessibilityLabel={`Complete ${task.title}`}
            onPress={() => isActionable && actions.completeTask(task)}
            className="w-[68px] items-center justify-center"
          >
            <CheckCircle
              isChecked={isChecked}
              color={completion?.actor === 'me' ? 'me' : 'partner'}
            />
          </Touchable>
        )}
        <Touchable
          ref={(view) => registerView(taskId, view)}
          {...getAccessibilityActionProps(
            rowActions.map((action) => ({ ...action, run: () => runWithFocus(action) })),
          )}
          accessibilityLabel={`${description}, ${dueText}. ${lastDoneText}`}
          accessibilityHint="Opens the task"
          onPress={() => isActionable && onOpen(taskId)}
          className={`flex-1 flex-row items-center gap-3 py-3 pr-[18px] ${isInReady ? 'pl-0' : 'pl-3'}`}
        >
          {!isInReady && <DateTile date={dueDate} today={today} />}
          <View className="flex-1 gap-1">
            <TaskTitle title={task.title} isChecked={isChecked} />
            <TaskBadges task={task} today={today} />
            <View className="flex-row items-center gap-1.5 pt-0.5">
              {completion && (
                <Avatar
                  size="small"
                  member={completion.actor}
                  name={completion.actor === 'me' ? displayName : (partnerName ?? '')}
                />
              )}
              <Text variant="caption" color="textSecondary" className="shrink">
                {lastDoneText}
              </Text>
            </View>
          </View>
          <AssigneeDot assignee={assignee} />
        </Touchable>
      </View>
      <SyncFailure task={task} />
    </View>
  );
});
