import { useCallback, useMemo, useState } from 'react';

import type { AssigneeRole } from '../../domain/members/assignee';
import { describeAssignee } from '../../domain/members/memberLabel';
import { formatCount } from '../../domain/text/pluralize';
import { quoteTitle } from '../../hooks/operationMessages';
import { useClient, useFeedback } from '../../hooks/useApp';
import { usePartnerName } from '../../hooks/useMembers';
import { useTaskActions, type TaskActions } from '../../hooks/useTaskActions';
import type { AddedTasks } from './addField/useAddField';

interface ListFilter {
  /** True while the List shows only Mine and Either. */
  isFiltered: boolean;
  toggleFilter: () => void;
  /** The task actions, extended to say where a task went when the filter hides it. */
  actions: TaskActions;
  /** Announces new tasks, and reveals the last one or says where it went. */
  reportAddedTasks: (added: AddedTasks) => void;
  /** Reveals a task, and switches the filter off if it hides that task. */
  showTask: (taskId: string) => void;
}

export function useListFilter(revealTask: (taskId: string) => void): ListFilter {
  const { listStore } = useClient();
  const feedback = useFeedback();
  const partnerName = usePartnerName();
  const taskActions = useTaskActions();
  const [isFiltered, setIsFiltered] = useState(false);
  const toggleFilter = useCallback(() => setIsFiltered((wasFiltered) => !wasFiltered), []);

  const showTask = useCallback(
    (taskId: string) => {
      const { tasks, session } = listStore.getState();
      if (tasks.get(taskId)?.assignee === session.partner?.id) setIsFiltered(false);
      revealTask(taskId);
    },
    [listStore, revealTask],
  );

  const reportIfHidden = useCallback(
    (text: string, taskId: string, assignee: AssigneeRole) => {
      if (!isFiltered || assignee !== 'partner') return;
      const action = { label: 'Show', onPress: (): void => showTask(taskId) };
      feedback.showSnackbar({ kind: 'message', text, action });
    },
    [isFiltered, feedback, showTask],
  );

  const actions = useMemo(
    (): TaskActions => ({
      ...taskActions,
      assignTask(task, assignee) {
        taskActions.assignTask(task, assignee);
        reportIfHidden(`Moved ${quoteTitle(task.title)} to Theirs`, task.id, assignee);
      },
    }),
    [taskActions, reportIfHidden],
  );

  function reportAddedTasks({ taskIds, assignee }: AddedTasks): void {
    const lastTask = listStore.getState().tasks.get(taskIds.at(-1) ?? '');
    if (lastTask === undefined) return;
    const subject =
      taskIds.length > 1 ? formatCount(taskIds.length, 'task') : quoteTitle(lastTask.title);
    feedback.announceText(`Added ${subject} for ${describeAssignee(assignee, partnerName)}`);
    reportIfHidden(`Added ${subject} to Theirs`, lastTask.id, assignee);
    revealTask(lastTask.id);
  }

  return { isFiltered, toggleFilter, actions, reportAddedTasks, showTask };
}
