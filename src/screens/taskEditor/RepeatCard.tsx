import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import {
  hasMonthDay,
  hasWeekdays,
  parseInterval,
  type RepeatForm,
} from '../../domain/forms/repeatForm';
import { getRepeatEdits, type TaskEdits, type TaskForm } from '../../domain/forms/taskForm';
import { IntervalStepper } from './IntervalStepper';
import { MonthDayPicker } from './MonthDayPicker';
import { UnitPicker } from './UnitPicker';
import { WeekdayPicker } from './WeekdayPicker';

const MODE_OPTIONS: SegmentOption<RepeatForm['mode']>[] = [
  { value: 'none', label: 'None' },
  { value: 'calendar', label: 'Calendar' },
  { value: 'afterDone', label: 'After done' },
];

interface RepeatCardProps {
  form: TaskForm;
  error: string | undefined;
  /** Null while the controls do not make a valid rule. */
  nextDatesText: string | null;
  hasPartner: boolean;
  onChange: (values: TaskEdits) => void;
}

function NextDates({ text }: { text: string }): ReactElement {
  return (
    <View accessible aria-label={`Next dates: ${text}`} className="flex-row items-center gap-2">
      <Icon name="event" size={18} />
      <Text variant="secondary" color="textSecondary" className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function RepeatCard({
  form,
  error,
  nextDatesText,
  hasPartner,
  onChange,
}: RepeatCardProps): ReactElement {
  const { repeat } = form;
  const isIntervalValid = parseInterval(repeat.intervalText) !== null;

  function changeRepeat(values: Partial<RepeatForm>): void {
    onChange(getRepeatEdits(form, { ...repeat, ...values }));
  }

  return (
    <Card>
      <SegmentedControl
        accessibilityLabel="Repeat"
        options={MODE_OPTIONS}
        value={repeat.mode}
        onChange={(mode) => changeRepeat({ mode })}
      />
      {repeat.mode !== 'none' && (
        <View className="gap-1.5 pt-3">
          <View className="flex-row flex-wrap items-center justify-between gap-x-1 gap-y-2 pb-0.5">
            <Text>{repeat.mode === 'calendar' ? 'Every' : 'After'}</Text>
            <View className="max-w-full flex-row flex-wrap items-center gap-1.5">
              <IntervalStepper
                intervalText={repeat.intervalText}
                onChange={(intervalText) => changeRepeat({ intervalText })}
              />
              <UnitPicker
                unit={repeat.unit}
                isPlural={parseInterval(repeat.intervalText) !== 1}
                onChange={(unit) => changeRepeat({ unit })}
              />
            </View>
          </View>
          <InlineError message={isIntervalValid ? null : error} />
          {hasWeekdays(repeat) && (
            <WeekdayPicker
              weekdays={repeat.weekdays}
              onChange={(weekdays) => changeRepeat({ weekdays })}
            />
          )}
          {hasMonthDay(repeat) && (
            <MonthDayPicker
              monthDay={repeat.monthDay}
              onChange={(monthDay) => changeRepeat({ monthDay })}
            />
          )}
          <InlineError message={isIntervalValid ? error : null} className="pt-1" />
          {hasPartner && (
            <ToggleRow
              label="Take turns"
              description="Swaps between you each time it’s done"
              isOn={form.isAlternating}
              onChange={(isAlternating) => onChange({ isAlternating })}
            />
          )}
          {nextDatesText !== null && (
            <View className={`-mb-1 gap-3 ${hasPartner ? 'pt-0' : 'pt-1.5'}`}>
              <Divider />
              <NextDates text={nextDatesText} />
            </View>
          )}
        </View>
      )}
    </Card>
  );
}
