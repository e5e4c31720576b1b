import { getLocalDate } from '../dates/localDate';
import type { LocalDate } from '../dates/time';
import { getActorRole, type ActorRole, type MemberIds } from '../members/assignee';
import type { Task } from '../tasks/task';

export interface LastCompletion {
  actor: ActorRole;
  date: LocalDate;
}

/** Returns who last completed `task` and on which date in `timeZone`, or null if nobody has. */
export function getLastCompletion(
  { lastDoneBy, lastDoneAt }: Task,
  memberIds: MemberIds,
  timeZone: string,
): LastCompletion | null {
  if (lastDoneBy === null || lastDoneAt === null) return null;
  return { actor: getActorRole(lastDoneBy, memberIds), date: getLocalDate(lastDoneAt, timeZone) };
}
