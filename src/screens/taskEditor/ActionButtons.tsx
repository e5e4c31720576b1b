import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { formatWeekdayDate } from '../../domain/dateLabel';
import { getPostponeOptions, type PostponeOption } from '../../domain/postponement';
import { isReady, isRecurring, type Task } from '../../domain/task';
import type { LocalDate } from '../../domain/time';
import { OptionRow } from './OptionRow';
import { PickerSheet } from './PickerSheet';
import { useSheetVisibility } from './useSheetVisibility';

/** Fits the longest label at the default text size. Larger text makes the buttons stack. */
const MIN_BUTTON_WIDTH_PX = 134;

const POSTPONE_ROWS: Record<PostponeOption['name'], { label: string; icon: IconName }> = {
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

function GridButton(buttonProps: ButtonProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="shrink grow" style={{ flexBasis: MIN_BUTTON_WIDTH_PX * fontScale }}>
      <Button variant="tonal" className="grow" {...buttonProps} />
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

  return (
    <View className="pt-card">
      {isRecurring(task) && (
        <View className="flex-row flex-wrap gap-rowGap pb-rowGap">
          <GridButton
            label="Skip once"
            icon="redo"
            isDisabled={isOccurrenceStale}
            onPress={onSkip}
          />
          {postponeOptions.length > 0 && (
            <GridButton
              label="Postpone"
              icon="update"
              isDisabled={isOccurrenceStale}
              onPress={openSheet}
            />
          )}
        </View>
      )}
      <View className="flex-row flex-wrap gap-rowGap">
        <GridButton
          label={isComingUp ? 'Done early' : 'Complete'}
          icon="check"
          isDisabled={isOccurrenceStale}
          onPress={onComplete}
        />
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
