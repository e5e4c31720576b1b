import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '../../components/SectionLabel';
import { TabHeader } from '../../components/TabHeader';
import { formatDayHeading } from '../../domain/dateLabel';
import { HISTORY_DAY_COUNT } from '../../domain/limits';
import type { LocalDate } from '../../domain/time';
import { useToday } from '../../hooks/useCalendar';
import { WeekCard } from './WeekCard';

export function DoneHeader({ hasEntries }: { hasEntries: boolean }): ReactElement {
  return (
    <View className="gap-3 pb-rowGap">
      <TabHeader eyebrow={`The last ${HISTORY_DAY_COUNT} days`} title="Done" />
      {hasEntries && <WeekCard />}
    </View>
  );
}

/** The negative margin cancels the gap below the preceding row. */
export function DayHeading({ date }: { date: LocalDate }): ReactElement {
  const today = useToday();
  return (
    <View className="-mt-rowGap">
      <SectionLabel label={formatDayHeading(date, today)} />
    </View>
  );
}
