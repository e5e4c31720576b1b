import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TabHeader } from '../../components/TabHeader';
import { formatDayHeading } from '../../domain/dates/dateLabel';
import type { LocalDate } from '../../domain/dates/time';
import { HISTORY_DAY_COUNT } from '../../domain/limits';
import { useToday } from '../../hooks/useCalendar';
import { ListSectionLabel } from '../shared/ListSectionLabel';
import { WeekCard } from './WeekCard';

export function DoneHeader({ hasEntries }: { hasEntries: boolean }): ReactElement {
  return (
    <View className="gap-3 pb-rowGap">
      <TabHeader overline={`The last ${HISTORY_DAY_COUNT} days`} title="Done" />
      {hasEntries && <WeekCard />}
    </View>
  );
}

export function DayHeading({ date }: { date: LocalDate }): ReactElement {
  const today = useToday();
  return <ListSectionLabel label={formatDayHeading(date, today)} />;
}
