import { z } from 'zod';

import { accountSchema } from '../domain/account/account';
import type { MemberIds } from '../domain/members/assignee';
import {
  DEFAULT_PROFILE,
  memberProfileSchema,
  memberSchema,
  type MemberProfile,
} from '../domain/members/member';

/** Stands for the member and list ids until `ensureMembership` has answered. It is never sent. */
const LOCAL_ID = 'local';

export const sessionSchema = z.object({
  /** The member document as the server last confirmed it. */
  member: memberSchema.nullable(),
  partner: memberSchema.pick({ id: true, displayName: true, joinedAt: true }).nullable(),
  account: accountSchema.nullable(),
  /** Profile changes that the server has not confirmed. */
  pendingProfile: memberProfileSchema.partial(),
  /** The last change of partner, until the member dismisses its notice. */
  partnerChange: z.object({ kind: z.enum(['joined', 'left']), displayName: z.string() }).nullable(),
});

export type Session = z.infer<typeof sessionSchema>;

export const EMPTY_SESSION: Session = {
  member: null,
  partner: null,
  account: null,
  pendingProfile: {},
  partnerChange: null,
};

export function getListId({ member }: Session): string {
  return member?.listId ?? LOCAL_ID;
}

export function getMemberIds({ member, partner }: Session): MemberIds {
  return { memberId: member?.id ?? LOCAL_ID, partnerId: partner?.id ?? null };
}

/** Returns the member's profile with its unconfirmed changes applied. */
export function getProfile({ member, pendingProfile }: Session): MemberProfile {
  return { ...(member ?? DEFAULT_PROFILE), ...pendingProfile };
}
