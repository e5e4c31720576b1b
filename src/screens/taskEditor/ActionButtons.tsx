import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { PickerSheet } from '../../components/PickerSheet';
import { formatWeekdayDate } from '../../domain/dates/dateLabel';
import type { LocalDate } from '../../domain/dates/time';
import { getPostponeOptions, type PostponeName } from '../../domain/tasks/postponement';
import { isReady, isRecurring, type Task } from '../../domain/tasks/task';
import { OptionRow } from './OptionRow';
import { useSheetVisibility } from './useSheetVisibility';

/** Fits the longest label at the default text size. Larger text makes the buttons stack. */
const MIN_BUTTON_WIDTH_PX = 134;
/** In a narrower window, an icon would make the longest label wrap. */
const MIN_ICON_WINDOW_WIDTH_PX = 340;

const POSTPONE_ROWS: Record<PostponeName, { label: string; icon: IconName }> = {
  tomorrow: { label: 'Tomorrow', icon: 'wb-twilight' },
  inThreeDays: { label: 'In three days', icon: 'date-range' },
  nextWeek: { label: 'Next week', icon: 'event' },
};

interface ActionButtonsProps {
  /** The task with its unsaved repeat rule, which each action saves first. */
  task: Task;
  today: LocalDate;
  /** True once the task or occurrence that the member opened is no longer open. */
  isOccurrenceStale: boolean;
  onComplete: () => void;
  onSkip: () => void;
  onPostpone: (date: LocalDate) => void;
  onDelete: () => void;
}

function GridButton({ icon, ...buttonProps }: ButtonProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const visibleIcon = width < MIN_ICON_WINDOW_WIDTH_PX ? undefined : icon;
  return (
    <View className="shrink grow" style={{ flexBasis: MIN_BUTTON_WIDTH_PX * fontScale }}>
      <Button variant="tonal" icon={visibleIcon} className="grow" {...buttonProps} />
    </View>
  );
}

export function ActionButtons({
  task,
  today,
  isOccurrenceStale,
  onComplete,
  onSkip,
  onPostpone,
  onDelete,
}: ActionButtonsProps): ReactElement {
  const { isVisible, openSheet, closeSheet } = useSheetVisibility();
  const postponeOptions = getPostponeOptions(task, today);
  const isComingUp = task.status === 'open' && !isReady(task, today);
  // An open sheet would offer to postpone the next occurrence.
  if (isVisible && isOccurrenceStale) closeSheet();

  function postponeTask(date: LocalDate): void {
    closeSheet();
    onPostpone(date);
  }

  const occurrenceButtons: ButtonProps[] = [
    { label: isComingUp ? 'Done early' : 'Complete', icon: 'check', onPress: onComplete },
  ];
  if (isRecurring(task)) {
    occurrenceButtons.push({ label: 'Skip once', icon: 'redo', onPress: onSkip });
    // A stale occurrence keeps the button, so that Delete does not move under a finger.
    if (postponeOptions.length > 0 || isOccurrenceStale) {
      occurrenceButtons.push({ label: 'Postpone', icon: 'update', onPress: openSheet });
    }
  }

  return (
    <View className="pt-card">
      <View className="flex-row flex-wrap gap-rowGap">
        {occurrenceButtons.map((button) => (
          <GridButton key={button.icon} {...button} isDisabled={isOccurrenceStale} />
        ))}
        <GridButton
          label="Delete"
          icon="delete-outline"
          variant="danger"
          isDisabled={task.status === 'deleted'}
          onPress={onDelete}
        />
      </View>
      <PickerSheet
        title="Postpone"
        description="Just this once. The repeat stays as it is."
        isVisible={isVisible}
        onClose={closeSheet}
      >
        {postponeOptions.map(({ name, date }) => (
          <OptionRow
            key={name}
            {...POSTPONE_ROWS[name]}
            detail={formatWeekdayDate(date, today)}
            onPress={() => postponeTask(date)}
          />
        ))}
      </PickerSheet>
    </View>
  );
}
