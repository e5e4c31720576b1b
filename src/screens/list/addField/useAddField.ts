import { useState } from 'react';
import { Keyboard } from 'react-native';

import { parseTaskDraft, type TaskDraft } from '../../../domain/forms/taskDraft';
import { EITHER, type AssigneeRole } from '../../../domain/members/assignee';
import { useClient, useListState } from '../../../hooks/useApp';
import { selectOpenTasks } from '../../../store/taskSelectors';

export interface AddedTasks {
  taskIds: string[];
  assignee: AssigneeRole;
}

interface AddFieldState extends TaskDraft {
  text: string;
  assignee: AssigneeRole;
  isPlainText: boolean;
  isConfirming: boolean;
  changeText: (text: string) => void;
  setAssignee: (assignee: AssigneeRole) => void;
  togglePlainText: () => void;
  /** Adds a single task at once, and asks for confirmation of several. */
  submitDraft: () => void;
  addEntries: () => void;
  cancelConfirmation: () => void;
}

/** Some keyboards type Return as a line break, whatever the input's `submitBehavior` is. */
function isReturnKeystroke(text: string, nextText: string): boolean {
  return (
    nextText.length === text.length + 1 &&
    nextText.replaceAll('\n', '') === text.replaceAll('\n', '')
  );
}

export function useAddField(onAdd: (added: AddedTasks) => void): AddFieldState {
  const { commands } = useClient();
  const openTaskCount = useListState((state) => selectOpenTasks(state).length);
  const [text, setText] = useState('');
  const [assignee, setAssignee] = useState<AssigneeRole>(EITHER);
  const [isPlainText, setIsPlainText] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const draft = parseTaskDraft(text, { isPlainText, openTaskCount });

  function addEntries(): void {
    if (draft.entries.length === 0) return;
    const taskIds = commands.addTasks(
      draft.entries.map((entry) => ({ ...entry, assignee, notes: null, isAlternating: false })),
    );
    setText('');
    setAssignee(EITHER);
    setIsPlainText(false);
    setIsConfirming(false);
    onAdd({ taskIds, assignee });
  }

  function submitDraft(): void {
    if (text.trim() === '') Keyboard.dismiss();
    else if (draft.entries.length > 1) setIsConfirming(true);
    else addEntries();
  }

  function changeText(nextText: string): void {
    if (isReturnKeystroke(text, nextText)) return submitDraft();
    setText(nextText);
    if (nextText === '') setIsPlainText(false);
    const isPaste = Math.abs(nextText.length - text.length) > 1;
    const entryCount = parseTaskDraft(nextText, { isPlainText, openTaskCount }).entries.length;
    if (isPaste && entryCount > Math.max(1, draft.entries.length)) setIsConfirming(true);
  }

  return {
    ...draft,
    text,
    assignee,
    isPlainText,
    isConfirming,
    changeText,
    setAssignee,
    togglePlainText: () => setIsPlainText(!isPlainText),
    submitDraft,
    addEntries,
    cancelConfirmation: () => setIsConfirming(false),
  };
}
