import { z } from 'zod';

export const EITHER = 'either';

/** An assignee relative to the member who uses this device. */
export const assigneeRoleSchema = z.enum(['me', 'partner', EITHER]);
export type AssigneeRole = z.infer<typeof assigneeRoleSchema>;

/** The author of a past action, relative to the member who uses this device. */
export type ActorRole = 'me' | 'partner' | 'formerMember';

export interface MemberIds {
  memberId: string;
  partnerId: string | null;
}

/** Returns the stored assignee for `role`. Without a partner, `partner` resolves to Either. */
export function resolveAssignee(role: AssigneeRole, { memberId, partnerId }: MemberIds): string {
  switch (role) {
    case 'me':
      return memberId;
    case 'partner':
      return partnerId ?? EITHER;
    case EITHER:
      return EITHER;
  }
}

export function getActorRole(actorId: string, { memberId, partnerId }: MemberIds): ActorRole {
  if (actorId === memberId) return 'me';
  return actorId === partnerId ? 'partner' : 'formerMember';
}

/** Returns the role of a stored `assignee`. A former member's id maps to Either. */
export function getAssigneeRole(assignee: string, memberIds: MemberIds): AssigneeRole {
  const role = getActorRole(assignee, memberIds);
  return role === 'formerMember' ? EITHER : role;
}
