import { INVITE_LIFETIME_MS } from '../../../src/domain/members/inviteCode';
import { ServerError, type ServerErrorDetails } from '../../../src/domain/serverError';
import { MEMBER_ID } from '../fixtures/factories';
import type { FakeDevice } from './fakeDevice';
import type { FakeServer } from './fakeServer';

export const OWN_CODE = 'K7MQ4X';
const REGENERATED_CODE = 'B3TN8E';
export const INVITER_CODE = 'R2WD9H';
export const INVITER_LIST_ID = 'list-of-alex';
export const NEW_SOLO_LIST_ID = 'new-solo-list';

export function createRefusal(details: ServerErrorDetails) {
  return new ServerError(details, `Request refused with ${details.code}`);
}

/** Makes the membership calls of Maya's `device` succeed. Any code joins Alex, and moves no tasks. */
export function mockMembershipApi(
  server: FakeServer,
  { services: { membershipApi }, network }: Pick<FakeDevice, 'services' | 'network'>,
) {
  function moveMember(listId: string) {
    return network.sendRequest(() => server.writeMember(MEMBER_ID, { listId }));
  }

  server.writeMember('alex', { displayName: 'Alex', listId: INVITER_LIST_ID });
  jest.spyOn(membershipApi, 'createInvite').mockImplementation(({ shouldRegenerateCode }) =>
    network.sendRequest(() => ({
      code: shouldRegenerateCode ? REGENERATED_CODE : OWN_CODE,
      expiresAt: Date.now() + INVITE_LIFETIME_MS,
    })),
  );
  jest
    .spyOn(membershipApi, 'getInvitePreview')
    .mockImplementation(() => network.sendRequest(() => ({ inviterName: 'Alex' })));
  jest.spyOn(membershipApi, 'joinList').mockImplementation(() => moveMember(INVITER_LIST_ID));
  jest.spyOn(membershipApi, 'leaveList').mockImplementation(() => moveMember(NEW_SOLO_LIST_ID));
  return jest.mocked(membershipApi);
}
