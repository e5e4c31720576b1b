import type { AssigneeRole } from './assignee';

/** Returns the object of "assigned to": "you", the partner's name or "either of you". */
export function describeAssignee(assignee: AssigneeRole, partnerName: string | null): string {
  if (assignee === 'me') return 'you';
  return assignee === 'partner' && partnerName !== null ? partnerName : 'either of you';
}

/** Returns the first code point of `name` in upper case, so a surrogate pair stays whole. */
export function getInitial(name: string): string {
  return Array.from(name.trim().toUpperCase())[0] ?? '';
}
