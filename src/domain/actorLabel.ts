import type { ActorRole } from './assignee';

/** Returns `actor` as a standalone label: "You", the partner's name or "Former member". */
export function getActorLabel(actor: ActorRole, partnerName: string | null): string {
  if (actor === 'me') return 'You';
  return actor === 'partner' && partnerName !== null ? partnerName : 'Former member';
}
