import { getActorRole, type ActorRole, type MemberIds } from './assignee';
import { getLocalDate } from './localDate';
import type { Task } from './task';
import type { LocalDate } from './time';

export interface LastCompletion {
  actor: ActorRole;
  date: LocalDate;
}

/** Returns the object of "done by": "you", the partner's name or "a former member". */
export function describeActor(actor: ActorRole, partnerName: string | null): string {
  if (actor === 'me') return 'you';
  return actor === 'partner' && partnerName !== null ? partnerName : 'a former member';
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
