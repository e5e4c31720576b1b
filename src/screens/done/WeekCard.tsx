import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { describeWeek, formatWeekTotal, type WeekSummary } from '../../domain/history/weekSummary';
import { getActorLabel } from '../../domain/members/memberLabel';
import { useListState } from '../../hooks/useApp';
import { usePartnerName } from '../../hooks/useMembers';
import { selectWeekSummary } from '../../store/weekSelectors';
import { ACTOR_COLOR_CLASSES, WeekChart } from './WeekChart';

function WeekLegend({ summary }: { summary: WeekSummary }): ReactElement {
  const partnerName = usePartnerName();
  return (
    <View className="mt-2 flex-row flex-wrap gap-x-3 gap-y-1">
      {summary.actors.map((actor) => (
        <View key={actor} className="max-w-full flex-row items-center gap-1">
          <View className={`mr-0.5 size-3 rounded-full ${ACTOR_COLOR_CLASSES[actor]}`} />
          <Text variant="secondary" color="textSecondary" numberOfLines={1} className="shrink">
            {getActorLabel(actor, partnerName)}
          </Text>
          <Text variant="secondary" weight="medium" color="textSecondary">
            {summary.countByActor[actor].toLocaleString('en')}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The last seven days. The chart wraps below the text when both do not fit on one line. */
export function WeekCard(): ReactElement {
  const summary = useListState(selectWeekSummary);
  const partnerName = usePartnerName();
  return (
    <Card
      accessible
      role="img"
      aria-label={describeWeek(summary, partnerName)}
      className="flex-row flex-wrap items-center gap-3"
    >
      <View className="max-w-full grow">
        <Text variant="caption" color="textSecondary">
          Past 7 days
        </Text>
        <Text variant="heading" role="none">
          {formatWeekTotal(summary)}
        </Text>
        {summary.totalCount > 0 && summary.actors.length > 1 && <WeekLegend summary={summary} />}
      </View>
      <WeekChart summary={summary} />
    </Card>
  );
}
