import type { ReactElement, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { RowHighlight } from '../../components/RowHighlight';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { formatRelativeDatePhrase, formatTime } from '../../domain/dates/dateLabel';
import { getLocalTime } from '../../domain/dates/localDate';
import type { LocalDate } from '../../domain/dates/time';
import { describeActor, getActorLabel } from '../../domain/members/memberLabel';
import { getEffectiveDueDate } from '../../domain/tasks/task';
import { useTimeZone, useToday } from '../../hooks/useCalendar';
import { useDisplayName, usePartnerName } from '../../hooks/useMembers';
import type { DoneEntry } from '../../store/doneSelectors';
import { useTheme } from '../../theme/useTheme';

/** Untick wraps below the text when it would leave less than this, at the default text size. */
const MIN_TEXT_WIDTH_PX = 110;
const MAX_TITLE_LINE_COUNT = 3;
const NO_BREAK_SPACE = '\u00A0';

interface DoneRowProps {
  entry: DoneEntry;
  is24HourFormat: boolean;
  isHighlighted: boolean;
  onUncomplete: (entry: DoneEntry) => void;
  /** The element that the screen reader reads. */
  ref: Ref<View>;
}

/** Returns "back on 23 Jan" for the latest completion of a recurring task that is not yet due. */
function describeReturn({ task, isRevertible }: DoneEntry, today: LocalDate): string | undefined {
  const dueDate = getEffectiveDueDate(task);
  if (!isRevertible || dueDate === null || dueDate <= today) return undefined;
  return `back ${formatRelativeDatePhrase(dueDate, today)}`;
}

export function DoneRow(props: DoneRowProps): ReactElement {
  const { entry, is24HourFormat, isHighlighted, onUncomplete, ref } = props;
  const { task, completedBy, completedAt, isRevertible } = entry;
  const { shadows } = useTheme();
  const { fontScale } = useWindowDimensions();
  const displayName = useDisplayName();
  const partnerName = usePartnerName();
  const today = useToday();
  const timeZone = useTimeZone();

  const actorLabel = getActorLabel(completedBy, partnerName);
  const timeLabel = formatTime(getLocalTime(completedAt, timeZone), is24HourFormat);
  const returnLabel = describeReturn(entry, today);
  const dateLabels = [timeLabel, returnLabel].flatMap(
    (label) => label?.replaceAll(' ', NO_BREAK_SPACE) ?? [],
  );
  return (
    <View
      className="mb-rowGap min-h-row flex-row items-center gap-3 rounded-row bg-surface pl-3"
      style={shadows.row}
    >
      {isHighlighted && <RowHighlight color="accent" />}
      <Avatar
        name={completedBy === 'me' ? displayName : actorLabel}
        member={completedBy}
        size="large"
      />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 py-1 pr-card">
        <View
          ref={ref}
          accessible
          aria-label={`${task.title}, done by ${describeActor(completedBy, partnerName)}, ${timeLabel}`}
          accessibilityHint={returnLabel}
          className="shrink grow py-1.5"
          style={{ flexBasis: MIN_TEXT_WIDTH_PX * fontScale }}
        >
          <Text variant="row" numberOfLines={Math.ceil(MAX_TITLE_LINE_COUNT * fontScale)}>
            {task.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {[actorLabel, ...dateLabels].join(' · ')}
          </Text>
        </View>
        {isRevertible && (
          <TextLink
            label="Untick"
            accessibilityLabel={`Untick ${task.title}`}
            onPress={() => onUncomplete(entry)}
          />
        )}
      </View>
    </View>
  );
}
