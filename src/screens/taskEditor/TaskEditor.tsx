import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AssigneePicker } from '../../components/AssigneePicker';
import { Button } from '../../components/Button';
import { SectionLabel } from '../../components/SectionLabel';
import { StackScreen } from '../../components/StackScreen';
import { describeNextDates, previewSchedule } from '../../domain/forms/schedulePreview';
import { getConcurrentChange } from '../../domain/tasks/concurrentChange';
import type { TaskFields } from '../../domain/tasks/operation';
import type { Task } from '../../domain/tasks/task';
import { quoteTitle } from '../../hooks/operationMessages';
import { useClient, useFeedback } from '../../hooks/useApp';
import { useTimeZone, useToday } from '../../hooks/useCalendar';
import { usePartnerName } from '../../hooks/useMembers';
import { useTaskActions } from '../../hooks/useTaskActions';
import { ActionButtons } from './ActionButtons';
import { AttributionText } from './AttributionText';
import { ConcurrentChangeNotice } from './ConcurrentChangeNotice';
import { RepeatCard } from './RepeatCard';
import { TextCard } from './TextCard';
import { UnsavedChangesSheet } from './UnsavedChangesSheet';
import { useExitGuard } from './useExitGuard';
import { useTaskForm } from './useTaskForm';

interface TaskEditorProps {
  task: Task;
  onClose: () => void;
}

export function TaskEditor({ task, onClose }: TaskEditorProps): ReactElement {
  const { commands } = useClient();
  const actions = useTaskActions();
  const feedback = useFeedback();
  const partnerName = usePartnerName();
  const today = useToday();
  const timeZone = useTimeZone();
  const { form, changes, errors, firstError, hasUnsavedChanges, applyEdits } = useTaskForm(task);
  const { isExitBlocked, cancelExit, exitEditor } = useExitGuard(hasUnsavedChanges);
  const [baselineTask, setBaselineTask] = useState(task);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const titleRef = useRef<TextInput>(null);
  const notesRef = useRef<TextInput>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  const concurrentChange = getConcurrentChange(baselineTask, task);
  const previewTask = previewSchedule(task, changes, { today, timeZone });
  const isDeleted = task.status === 'deleted';

  /** A field that is emptied for retyping shows no error until the form is submitted. */
  function getVisibleError(error: string | undefined, text: string): string | undefined {
    return hasSubmitted || text !== '' ? error : undefined;
  }

  function revealFirstError(): void {
    setHasSubmitted(true);
    feedback.announceText(`Not saved. ${firstError}`);
    if (errors.title) {
      titleRef.current?.focus();
    } else if (errors.notes) {
      notesRef.current?.focus();
    } else {
      Keyboard.dismiss();
      scrollRef.current?.scrollToEnd();
    }
  }

  function saveFields(fields: Partial<TaskFields>): Task {
    const hasChanges = Object.values(fields).some((value) => value !== undefined);
    return hasChanges ? (commands.editTask(task.id, fields)?.task ?? task) : task;
  }

  /** Saves a valid form, passes the saved task to `onSaved`, and leaves. */
  function submitForm(onSaved: (savedTask: Task) => void): void {
    if (firstError) revealFirstError();
    else exitEditor(() => onSaved(saveFields(changes)));
  }

  function saveTask(): void {
    // The List's filter may hide the task once it is the partner's.
    const destination = changes.assignee === 'partner' ? ' to Theirs' : '';
    submitForm(({ title }) => {
      if (hasUnsavedChanges) feedback.showMessage(`Saved ${quoteTitle(title)}${destination}`);
    });
  }

  function deleteTask(): void {
    // Undo then restores the task with the typed text.
    const { title, notes } = changes;
    exitEditor(() => actions.deleteTask(saveFields({ title, notes })));
  }

  return (
    <StackScreen
      title="Edit task"
      backVariant="close"
      onBack={onClose}
      scrollRef={scrollRef}
      trailing={<Button label="Save" size="compact" isDisabled={isDeleted} onPress={saveTask} />}
      banner={
        concurrentChange && (
          <ConcurrentChangeNotice
            change={concurrentChange}
            task={task}
            onAccept={() => setBaselineTask(task)}
          />
        )
      }
    >
      <TextCard
        form={form}
        titleError={getVisibleError(errors.title, form.title)}
        notesError={errors.notes}
        titleRef={titleRef}
        notesRef={notesRef}
        onChange={applyEdits}
      />
      <SectionLabel label="Who" />
      <AssigneePicker
        value={form.assignee}
        partnerName={partnerName}
        onChange={(assignee) => applyEdits({ assignee })}
      />
      <SectionLabel label="Repeat" />
      <RepeatCard
        form={form}
        error={getVisibleError(errors.repeat, form.repeat.intervalText)}
        nextDatesText={errors.repeat ? null : describeNextDates(previewTask, today)}
        hasPartner={partnerName !== null}
        onChange={applyEdits}
      />
      <ActionButtons
        task={previewTask}
        today={today}
        isOccurrenceStale={concurrentChange !== null}
        onComplete={() => submitForm(actions.completeTask)}
        onSkip={() => submitForm(actions.skipTask)}
        onPostpone={(date) => submitForm((savedTask) => actions.postponeTask(savedTask, date))}
        onDelete={deleteTask}
      />
      <AttributionText task={task} />
      <UnsavedChangesSheet
        isVisible={isExitBlocked}
        saveError={isDeleted ? 'Restore the task first.' : firstError}
        onSave={saveTask}
        onDiscard={() => exitEditor()}
        onClose={cancelExit}
      />
    </StackScreen>
  );
}
