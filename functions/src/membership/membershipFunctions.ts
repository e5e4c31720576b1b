import { z } from 'zod';

import {
  createInviteRequestSchema,
  invitePreviewRequestSchema,
  joinListRequestSchema,
  leaveListRequestSchema,
} from '../../../src/domain/members/membershipRequests';
import type { MembershipApi } from '../../../src/services/server';
import { defineCallable, type Callable, type CallableDependencies } from '../callable';
import { createInvite } from './createInvite';
import { ensureMembership } from './ensureMembership';
import { getInvitePreview } from './getInvitePreview';
import { joinList } from './joinList';
import { leaveList } from './leaveList';

export function createMembershipFunctions(
  dependencies: CallableDependencies,
): Record<keyof MembershipApi, Callable<unknown>> {
  return {
    ensureMembership: defineCallable(dependencies, z.object({}), (_request, caller) =>
      ensureMembership(dependencies, caller.userId),
    ),
    createInvite: defineCallable(dependencies, createInviteRequestSchema, (request, caller) =>
      createInvite(dependencies, caller.userId, request),
    ),
    getInvitePreview: defineCallable(dependencies, invitePreviewRequestSchema, (request, caller) =>
      getInvitePreview(dependencies, caller, request),
    ),
    joinList: defineCallable(dependencies, joinListRequestSchema, (request, caller) =>
      joinList(dependencies, caller, request),
    ),
    leaveList: defineCallable(dependencies, leaveListRequestSchema, (request, caller) =>
      leaveList(dependencies, caller.userId, request),
    ),
  };
}
