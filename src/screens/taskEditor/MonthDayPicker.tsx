import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PickerSheet } from '../../components/PickerSheet';
import { Text } from '../../components/Text';
import { formatOrdinal } from '../../domain/repeat/repeatLabel';
import { DayButton } from './DayButton';
import { SelectButton } from './SelectButton';
import { useSheetVisibility } from './useSheetVisibility';

const MONTH_DAYS = Array.from({ length: 31 }, (_, index) => index + 1);
const SHORTEST_MONTH_DAY_COUNT = 28;

interface MonthDayPickerProps {
  monthDay: number;
  onChange: (monthDay: number) => void;
}

export function MonthDayPicker({ monthDay, onChange }: MonthDayPickerProps): ReactElement {
  const { isVisible, openSheet, closeSheet } = useSheetVisibility();

  function selectDay(day: number): void {
    onChange(day);
    closeSheet();
  }

  return (
    <View className="min-h-touchTarget flex-row items-center">
      <View className="flex-1 pr-3">
        <Text aria-hidden>Day of the month</Text>
        {monthDay > SHORTEST_MONTH_DAY_COUNT && (
          <Text variant="caption" color="textSecondary">
            Or the last day of a shorter month
          </Text>
        )}
      </View>
      <SelectButton label="Day of the month" value={formatOrdinal(monthDay)} onPress={openSheet} />
      <PickerSheet title="Day of the month" isVisible={isVisible} onClose={closeSheet}>
        <View role="radiogroup" collapsable={false} className="flex-row flex-wrap">
          {MONTH_DAYS.map((day) => (
            <DayButton
              key={day}
              role="radio"
              label={String(day)}
              accessibilityLabel={formatOrdinal(day)}
              isSelected={day === monthDay}
              onPress={() => selectDay(day)}
            />
          ))}
        </View>
      </PickerSheet>
    </View>
  );
}
