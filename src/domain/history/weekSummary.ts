import { addDays, DAYS_PER_WEEK, getDayDifference } from '../dates/localDate';
import type { LocalDate } from '../dates/time';
import type { ActorRole } from '../members/assignee';
import { describeActor } from '../members/memberLabel';
import { joinWithAnd } from '../text/joinWithAnd';
import { formatCount } from '../text/pluralize';

/** The order is fixed, whatever the counts, so that the summary ranks nobody. */
const ACTOR_ORDER: readonly ActorRole[] = ['me', 'partner', 'formerMember'];

interface CompletionCounts {
  totalCount: number;
  countByActor: Record<ActorRole, number>;
}

export interface DaySummary extends CompletionCounts {
  date: LocalDate;
}

export interface WeekSummary extends CompletionCounts {
  /** Seven days, ending with today. */
  days: DaySummary[];
  /** The current members, and a former member who has completions in these days. */
  actors: ActorRole[];
}

function createEmptyCounts(): CompletionCounts {
  return { totalCount: 0, countByActor: { me: 0, partner: 0, formerMember: 0 } };
}

/** Counts the `completions` of the seven days that end with `today`. */
export function summarizeWeek(
  completions: readonly { completedBy: ActorRole; completedDate: LocalDate }[],
  today: LocalDate,
  hasPartner: boolean,
): WeekSummary {
  const firstDate = addDays(today, 1 - DAYS_PER_WEEK);
  const weekCounts = createEmptyCounts();
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => ({
    date: addDays(firstDate, dayIndex),
    ...createEmptyCounts(),
  }));

  for (const { completedBy, completedDate } of completions) {
    // A completion from a clock that runs ahead counts for today.
    const dayIndex = Math.min(getDayDifference(completedDate, firstDate), DAYS_PER_WEEK - 1);
    const dayCounts = days[dayIndex];
    if (dayCounts === undefined) continue;
    for (const counts of [dayCounts, weekCounts]) {
      counts.totalCount++;
      counts.countByActor[completedBy]++;
    }
  }

  const isListed: Record<ActorRole, boolean> = {
    me: true,
    partner: hasPartner,
    formerMember: weekCounts.countByActor.formerMember > 0,
  };
  return { ...weekCounts, days, actors: ACTOR_ORDER.filter((actor) => isListed[actor]) };
}

/** Returns "17 together", or "17 done" on a solo list. */
export function formatWeekTotal({ totalCount, actors }: WeekSummary): string {
  if (totalCount === 0) return 'A quiet week';
  return `${totalCount.toLocaleString('en')} ${actors.includes('partner') ? 'together' : 'done'}`;
}

/** Returns what the screen reader reads in place of the chart. */
export function describeWeek(
  { totalCount, countByActor, actors }: WeekSummary,
  partnerName: string | null,
): string {
  if (totalCount === 0) return 'Past 7 days: a quiet week, with no tasks done';
  const totalPhrase = `Past 7 days: ${formatCount(totalCount, 'task')} done`;
  if (actors.length === 1) return totalPhrase;

  const actorPhrases = actors.map(
    (actor) => `${countByActor[actor]} by ${describeActor(actor, partnerName)}`,
  );
  const adverb = actors.includes('partner') ? ' together' : '';
  return `${totalPhrase}${adverb}, ${joinWithAnd(actorPhrases)}`;
}
