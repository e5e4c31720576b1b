import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { getAssigneeRole } from '../../../domain/members/assignee';
import { isReady } from '../../../domain/tasks/task';
import { useListState } from '../../../hooks/useApp';
import { useToday } from '../../../hooks/useCalendar';
import type { TaskActions } from '../../../hooks/useTaskActions';
import { selectMemberIds } from '../../../store/taskSelectors';
import { getRowActions, type RowAction } from '../../shared/rowActions';
import { SyncFailure } from '../../shared/SyncFailure';
import type { HighlightColor } from '../useHighlights';
import { SwipeContainer } from './SwipeContainer';
import { TaskCard } from './TaskCard';

/** What every row calls. It keeps its identity, so that rows stay memoized. */
export interface RowCallbacks {
  actions: TaskActions;
  openTask: (taskId: string) => void;
  startSwipe: (taskId: string) => void;
  /** `openTaskId` is the row that stays open, if any. */
  endSwipe: (openTaskId: string | null) => void;
  followRow: (taskId: string) => void;
  registerView: (taskId: string, view: View | null) => () => void;
}

interface TaskRowProps {
  taskId: string;
  isSwiped: boolean;
  highlightColor: HighlightColor | undefined;
  callbacks: RowCallbacks;
}

/** Reads its own task from the store, so that a change to one task renders one row. */
export const TaskRow = memo(function TaskRow({
  taskId,
  isSwiped,
  highlightColor,
  callbacks,
}: TaskRowProps): ReactElement | null {
  const task = useListState((state) => state.tasks.get(taskId));
  const memberIds = useListState(selectMemberIds);
  const today = useToday();
  // The touch that swiped a row can also end in its `onPress`.
  const hasDraggedRef = useRef(false);
  if (task === undefined) return null;

  const { actions } = callbacks;
  const assignee = getAssigneeRole(task.assignee, memberIds);
  // A leaving row already holds the next occurrence, which a second tap must not complete.
  const isActionable = isReady(task, today);
  const hasPartner = memberIds.partnerId !== null;
  const rowActions = isActionable ? getRowActions(task, { actions, hasPartner, today }) : [];

  function addFocusTracking(action: RowAction): RowAction {
    function runAction(): void {
      if (action.name !== assignee) callbacks.followRow(taskId);
      action.run();
    }
    return { ...action, run: runAction };
  }

  function startSwipe(): void {
    hasDraggedRef.current = true;
    callbacks.startSwipe(taskId);
  }

  function pressRow(): void {
    const hasDragged = hasDraggedRef.current;
    hasDraggedRef.current = false;
    if (hasDragged) return;
    callbacks.endSwipe(null);
    if (isActionable && !isSwiped) callbacks.openTask(taskId);
  }

  return (
    <View className="pb-rowGap">
      <SwipeContainer
        taskId={taskId}
        assignee={assignee}
        rowActions={rowActions}
        isActive={isSwiped}
        onTouchDown={() => (hasDraggedRef.current = false)}
        onSwipeStart={startSwipe}
        onSwipeEnd={(isOpen) => callbacks.endSwipe(isOpen ? taskId : null)}
      >
        <TaskCard
          ref={(view) => callbacks.registerView(taskId, view)}
          task={task}
          assignee={assignee}
          highlightColor={highlightColor}
          screenReaderActions={rowActions.map(addFocusTracking)}
          onComplete={() => isActionable && actions.completeTask(task)}
          onPress={pressRow}
        />
      </SwipeContainer>
      <SyncFailure task={task} />
    </View>
  );
});
