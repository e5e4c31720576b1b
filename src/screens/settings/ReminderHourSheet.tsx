import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PickerSheet } from '../../components/PickerSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import { formatHour } from '../../domain/notifications/reminder';

const HOURS_PER_DAY = 24;
const FIRST_HOUR = 6;

/** Starts in the morning, so that the hours of the night come last. */
const HOURS = Array.from(
  { length: HOURS_PER_DAY },
  (_value, index) => (FIRST_HOUR + index) % HOURS_PER_DAY,
);

interface ReminderHourSheetProps {
  isVisible: boolean;
  selectedHour: number;
  is24HourFormat: boolean;
  onSelect: (hour: number) => void;
  onClose: () => void;
}

interface HourOptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function HourOption({ label, isSelected, onPress }: HourOptionProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={onPress}
      className={`p-1 ${isTextLarge ? 'w-1/2' : 'w-1/4'}`}
    >
      <View
        className={`min-h-chip items-center justify-center rounded-iconButton ${isSelected ? 'bg-accent' : 'bg-surfaceVariant'}`}
      >
        <Text
          variant="secondary"
          weight={isSelected ? 'bold' : 'medium'}
          color={isSelected ? 'onAccent' : 'textPrimary'}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ReminderHourSheet({
  isVisible,
  selectedHour,
  is24HourFormat,
  onSelect,
  onClose,
}: ReminderHourSheetProps): ReactElement {
  return (
    <PickerSheet
      title="Reminder time"
      description="Only on days when a recurring task in Mine or Either is due."
      isVisible={isVisible}
      onClose={onClose}
    >
      <View
        role="radiogroup"
        collapsable={false}
        aria-label="Hour"
        className="-m-1 flex-row flex-wrap"
      >
        {HOURS.map((hour) => (
          <HourOption
            key={hour}
            label={formatHour(hour, is24HourFormat)}
            isSelected={hour === selectedHour}
            onPress={() => onSelect(hour)}
          />
        ))}
      </View>
    </PickerSheet>
  );
}
