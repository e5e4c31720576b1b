import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { formatLongDate } from '../../domain/dates/dateLabel';
import type { DaySummary, WeekSummary } from '../../domain/history/weekSummary';
import type { ActorRole } from '../../domain/members/assignee';
import { FIXED_LAYOUT_FONT_SCALE } from '../../theme/typography';
import {
  BAR_HEIGHT_PX,
  getSegmentHeightPx,
  MIN_SEGMENT_HEIGHT_PX,
  SEGMENT_GAP_PX,
} from './chartScale';

export const ACTOR_COLOR_CLASSES: Record<ActorRole, string> = {
  me: 'bg-me',
  partner: 'bg-partner',
  formerMember: 'bg-outline',
};

interface DayBarProps {
  day: DaySummary;
  actors: ActorRole[];
  maxDayCount: number;
}

function DayBar({ day, actors, maxDayCount }: DayBarProps): ReactElement {
  const activeActors = actors.filter((actor) => day.countByActor[actor] > 0);
  return (
    <View
      className="w-[68%] max-w-6 flex-col-reverse"
      style={{ height: maxDayCount > 0 ? BAR_HEIGHT_PX : undefined, gap: SEGMENT_GAP_PX }}
    >
      {day.totalCount === 0 && (
        <View className="rounded-full bg-divider" style={{ height: MIN_SEGMENT_HEIGHT_PX }} />
      )}
      {activeActors.map((actor) => (
        <View
          key={actor}
          className={`rounded ${ACTOR_COLOR_CLASSES[actor]}`}
          style={{ height: getSegmentHeightPx(day.countByActor[actor], maxDayCount) }}
        />
      ))}
    </View>
  );
}

/** One stacked bar a day. It is decorative: the card around it has the spoken summary. */
export function WeekChart({ summary }: { summary: WeekSummary }): ReactElement {
  const { days, actors } = summary;
  const maxDayCount = Math.max(...days.map((day) => day.totalCount));
  return (
    <View aria-hidden className="-mx-[3px] grow basis-28 flex-row">
      {days.map((day) => {
        const isToday = day === days.at(-1);
        return (
          <View key={day.date} className="flex-1 items-center gap-1">
            <DayBar day={day} actors={actors} maxDayCount={maxDayCount} />
            <Text
              variant="label"
              weight={isToday ? 'bold' : 'regular'}
              color={isToday ? 'textPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
            >
              {formatLongDate(day.date).charAt(0)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
