import type { Functions } from 'firebase/functions';

import { memberSchema } from '../../domain/members/member';
import { invitePreviewSchema, inviteSchema } from '../../domain/members/membershipRequests';
import type { MembershipApi } from '../server';
import { callFunction } from './callable';

export function createMembershipApi(functions: Functions): MembershipApi {
  return {
    ensureMembership: () => callFunction(functions, 'ensureMembership', {}, memberSchema),
    createInvite: (request) => callFunction(functions, 'createInvite', request, inviteSchema),
    getInvitePreview: (request) =>
      callFunction(functions, 'getInvitePreview', request, invitePreviewSchema),
    joinList: (request) => callFunction(functions, 'joinList', request, memberSchema),
    leaveList: (request) => callFunction(functions, 'leaveList', request, memberSchema),
  };
}
