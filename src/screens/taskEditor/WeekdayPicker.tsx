import moment from 'moment';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toggleWeekday } from '../../domain/forms/repeatForm';
import { DayButton } from './DayButton';

const MONDAY_FIRST_WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

interface WeekdayPickerProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactElement {
  return (
    <View className="-mx-[3px] flex-row">
      {MONDAY_FIRST_WEEKDAYS.map((weekday) => (
        <DayButton
          key={weekday}
          role="checkbox"
          label={moment.weekdays(weekday).charAt(0)}
          accessibilityLabel={moment.weekdays(weekday)}
          isSelected={weekdays.includes(weekday)}
          onPress={() => onChange(toggleWeekday(weekdays, weekday))}
        />
      ))}
    </View>
  );
}
