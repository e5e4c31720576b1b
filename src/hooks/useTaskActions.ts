import { useMemo } from 'react';

import { MINUTE_MS, type LocalDate } from '../domain/dates/time';
import type { AssigneeRole } from '../domain/members/assignee';
import { describeAssignee } from '../domain/members/memberLabel';
import type { Task } from '../domain/tasks/task';
import { selectPartnerName } from '../store/sessionSelectors';
import type { AppliedOperation } from '../store/taskCommands';
import { describeDeletions, describeResult, describeUndo, quoteTitle } from './operationMessages';
import { useClient, useFeedbackStore, useServices, type AppDependencies } from './useApp';

/** With a screen reader an Undo stays indefinitely, and must not collect unrelated deletes. */
const DELETION_GROUP_WINDOW_MS = 5 * MINUTE_MS;

/** The task commands with their haptics, snackbars and announcements. `task` is the one on screen. */
export interface TaskActions {
  completeTask(task: Task): void;
  uncompleteTask(task: Task, completionId: string): void;
  assignTask(task: Task, assignee: AssigneeRole): void;
  deleteTask(task: Task): void;
  skipTask(task: Task): void;
  postponeTask(task: Task, postponedUntil: LocalDate): void;
}

function createTaskActions({
  services,
  client,
  feedbackStore,
}: Omit<AppDependencies, 'notifications'>): TaskActions {
  const { commands, listStore } = client;
  const feedback = feedbackStore.getState().actions;

  /** An undo has no visible effect if the partner has acted on the task too. */
  function isReverted({ previousTask }: AppliedOperation): boolean {
    const task = listStore.getState().tasks.get(previousTask.id);
    return task?.status === previousTask.status && task.nextDueAt === previousTask.nextDueAt;
  }

  function getRecentDeletions(): AppliedOperation[] {
    const offer = feedbackStore.getState().snackbars.find((entry) => entry.kind === 'undoDelete');
    const cutoffMs = services.clock.getNowMs() - DELETION_GROUP_WINDOW_MS;
    return offer?.operations?.filter(({ operation }) => operation.at > cutoffMs) ?? [];
  }

  function offerUndo(
    kind: 'undo' | 'undoDelete',
    text: string,
    operations: AppliedOperation[],
  ): void {
    function undoOperations(): void {
      for (const applied of operations) commands.undoOperation(applied);
      const revertedOperations = operations.filter(isReverted);
      if (revertedOperations.length > 0) feedback.announceText(describeUndo(revertedOperations));
      else feedback.showMessage('That task has changed since, so it stays as it is.');
    }
    feedback.showSnackbar({
      kind,
      text,
      operations,
      action: { label: 'Undo', onPress: undoOperations },
    });
  }

  function reportResult(verb: string, applied: AppliedOperation | null): void {
    if (applied === null) return;
    const { today } = listStore.getState();
    offerUndo('undo', describeResult(verb, applied, today), [applied]);
    const result = describeResult(`You ${verb.toLowerCase()}`, applied, today);
    feedback.announceText(`${result}. Undo is available`);
  }

  return {
    completeTask(task) {
      const applied = commands.completeTask(task.id, task.nextDueAt);
      if (applied) services.haptics.playSuccess();
      reportResult('Completed', applied);
    },
    uncompleteTask(task, completionId) {
      if (commands.uncompleteTask(task.id, completionId) === null) return;
      feedback.showMessage(`Unticked ${quoteTitle(task.title)}`);
    },
    assignTask(task, assignee) {
      if (commands.editTask(task.id, { assignee }) === null) return;
      const partnerName = selectPartnerName(listStore.getState());
      feedback.announceText(
        `${quoteTitle(task.title)} is assigned to ${describeAssignee(assignee, partnerName)}`,
      );
    },
    deleteTask(task) {
      const applied = commands.deleteTask(task.id);
      if (applied === null) return;
      const operations = [...getRecentDeletions(), applied];
      offerUndo('undoDelete', describeDeletions(operations), operations);
      feedback.announceText(`You deleted ${quoteTitle(task.title)}. Undo is available`);
    },
    skipTask({ id, nextDueAt }) {
      if (nextDueAt) reportResult('Skipped', commands.skipTask(id, nextDueAt));
    },
    postponeTask({ id, nextDueAt }, postponedUntil) {
      if (nextDueAt) {
        reportResult('Postponed', commands.postponeTask(id, nextDueAt, postponedUntil));
      }
    },
  };
}

/** The result keeps its identity across renders, so memoized rows can take it as a prop. */
export function useTaskActions(): TaskActions {
  const services = useServices();
  const client = useClient();
  const feedbackStore = useFeedbackStore();
  return useMemo(
    () => createTaskActions({ services, client, feedbackStore }),
    [services, client, feedbackStore],
  );
}
