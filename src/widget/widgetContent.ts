import type { LocalDate } from '../domain/dates/time';
import { EITHER, type AssigneeRole } from '../domain/members/assignee';
import type { Preferences, WidgetFilter } from '../domain/preferences';
import type { ListState } from '../store/listState';
import { selectDisplayName, selectPartnerName } from '../store/sessionSelectors';
import { selectTaskSections } from '../store/taskSelectors';

/** The List's sections that each filter includes, in the List's order. */
const FILTER_ASSIGNEES: Record<WidgetFilter, AssigneeRole[]> = {
  all: ['me', 'partner', EITHER],
  mine: ['me', EITHER],
  theirs: ['partner'],
};

export type EmptyReason = 'noList' | 'loading' | 'noPartner' | 'allDone';

export const EMPTY_MESSAGES: Record<EmptyReason, string> = {
  noList: 'No tasks yet',
  loading: 'Loading your list…',
  noPartner: 'No partner yet',
  allDone: 'All done',
};

export interface WidgetRow {
  taskId: string;
  title: string;
  assignee: AssigneeRole;
  /** The occurrence that a tap on this row's circle completes. Null for a one-off task. */
  occurrenceDate: LocalDate | null;
}

export interface WidgetContent {
  heading: string;
  rows: WidgetRow[];
  /** Null while there are rows. */
  emptyReason: EmptyReason | null;
  names: { me: string; partner: string | null };
}

/** False before the first launch, and from a sign-out until the next member exists. */
export function selectHasList(state: ListState): boolean {
  return state.session.member !== null || state.tasks.size > 0;
}

export function getWidgetFilter({ widgetFilters }: Preferences, widgetId: number): WidgetFilter {
  return widgetFilters[widgetId] ?? 'all';
}

function getHeading(filter: WidgetFilter, partnerName: string | null): string {
  switch (filter) {
    case 'all':
      return 'All tasks';
    case 'mine':
      return 'Mine';
    case 'theirs':
      return partnerName === null ? 'Theirs' : `${partnerName}’s`;
  }
}

function getEmptyReason(state: ListState, filter: WidgetFilter): EmptyReason {
  if (!selectHasList(state)) return 'noList';
  if (state.isLoadingList) return 'loading';
  return filter === 'theirs' && state.session.partner === null ? 'noPartner' : 'allDone';
}

/** Returns every task of the List that passes `filter`, whatever the widget's size. */
export function getWidgetContent(state: ListState, filter: WidgetFilter): WidgetContent {
  const sections = selectTaskSections(state);
  const partnerName = selectPartnerName(state);
  const rows = FILTER_ASSIGNEES[filter].flatMap((assignee) =>
    sections[assignee].map((task) => ({
      taskId: task.id,
      title: task.title,
      assignee,
      occurrenceDate: task.nextDueAt,
    })),
  );
  return {
    heading: getHeading(filter, partnerName),
    rows,
    emptyReason: rows.length === 0 ? getEmptyReason(state, filter) : null,
    names: { me: selectDisplayName(state), partner: partnerName },
  };
}
