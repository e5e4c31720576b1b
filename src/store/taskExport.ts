import { formatTime } from '../domain/dates/dateLabel';
import { getLocalDate, getLocalTime } from '../domain/dates/localDate';
import { EITHER, getAssigneeRole, type ActorRole } from '../domain/members/assignee';
import { getActorLabel } from '../domain/members/memberLabel';
import { describeRepeatRule } from '../domain/repeat/repeatLabel';
import { getEffectiveDueDate, getRepeatRule, type Task } from '../domain/tasks/task';
import { formatCsv } from '../domain/text/csv';
import type { SharedFile } from '../services/platform';
import { selectDoneEntries, type DoneEntry } from './doneSelectors';
import type { ListState } from './listState';
import { selectDisplayName, selectPartnerName } from './sessionSelectors';
import { selectMemberIds, selectOpenTasks } from './taskSelectors';

const COLUMNS = [
  'Title',
  'Status',
  'Assigned to',
  'Repeats',
  'Due',
  'Done by',
  'Done on',
  'Done at',
  'Added on',
  'Notes',
] as const;

type ExportRow = Partial<Record<(typeof COLUMNS)[number], string | null>>;

/** The file can be passed on, so it names the member instead of saying "You". */
function getActorName(actor: ActorRole, state: ListState): string {
  if (actor === 'me') return selectDisplayName(state);
  return getActorLabel(actor, selectPartnerName(state));
}

function createTaskCells(task: Task, { timeZone }: ListState): ExportRow {
  const repeat = getRepeatRule(task);
  return {
    Title: task.title,
    Repeats: repeat && describeRepeatRule(repeat),
    'Added on': getLocalDate(task.createdAt, timeZone),
    Notes: task.notes,
  };
}

function createOpenRow(task: Task, state: ListState): ExportRow {
  const assignee = getAssigneeRole(task.assignee, selectMemberIds(state));
  return {
    ...createTaskCells(task, state),
    Status: 'Open',
    'Assigned to': assignee === EITHER ? 'Either' : getActorName(assignee, state),
    Due: getEffectiveDueDate(task),
  };
}

function createDoneRow(entry: DoneEntry, state: ListState): ExportRow {
  const time = formatTime(getLocalTime(entry.completedAt, state.timeZone), true);
  return {
    ...createTaskCells(entry.task, state),
    Status: 'Done',
    'Done by': getActorName(entry.completedBy, state),
    'Done on': entry.completedDate,
    'Done at': time.padStart('HH:mm'.length, '0'),
  };
}

/** Returns a CSV of the open tasks and then the Done history, or null if both are empty. */
export function createExportFile(state: ListState): SharedFile | null {
  const rows = [
    ...selectOpenTasks(state).map((task) => createOpenRow(task, state)),
    ...selectDoneEntries(state).map((entry) => createDoneRow(entry, state)),
  ];
  if (rows.length === 0) return null;
  return {
    name: `eitherway-tasks-${state.today}.csv`,
    mimeType: 'text/csv',
    content: formatCsv(COLUMNS, rows),
  };
}
