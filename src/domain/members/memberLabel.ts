import type { ActorRole, AssigneeRole } from './assignee';

/** Returns `actor` as a standalone label: "You", the partner's name or "Former member". */
export function getActorLabel(actor: ActorRole, partnerName: string | null): string {
  if (actor === 'me') return 'You';
  return actor === 'partner' && partnerName !== null ? partnerName : 'Former member';
}

/** Returns the object of "done by": "you", the partner's name or "a former member". */
export function describeActor(actor: ActorRole, partnerName: string | null): string {
  if (actor === 'me') return 'you';
  return actor === 'partner' && partnerName !== null ? partnerName : 'a former member';
}

/** Returns the object of "assigned to": "you", the partner's name or "either of you". */
export function describeAssignee(assignee: AssigneeRole, partnerName: string | null): string {
  if (assignee === 'me') return 'you';
  return assignee === 'partner' && partnerName !== null ? partnerName : 'either of you';
}

/** Returns the first code point of `name` in upper case, so a surrogate pair stays whole. */
export function getInitial(name: string): string {
  return Array.from(name.trim().toUpperCase())[0] ?? '';
}
