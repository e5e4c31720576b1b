import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';

import {
  createRefusal,
  INVITER_CODE,
  INVITER_LIST_ID,
} from '../../../tests/support/fakes/fakeMembershipApi';
import { MEMBER_ID } from '../../../tests/support/fixtures/factories';
import {
  renderInviteScreen,
  renderMembershipApp,
} from '../../../tests/support/screens/inviteScreen';
import { advanceTime, pressByRole } from '../../../tests/support/screens/renderApp';
import { DEFAULT_DISPLAY_NAME } from '../../domain/members/member';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
}));

const INVITE_URL = `https://eitherway.example/join/${INVITER_CODE}`;
const CONFIRMATION_HEADING = { name: 'Join Alex’s list?' };

async function openInviteLink() {
  const [, handler] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  act(() => handler({ url: INVITE_URL }));
  await advanceTime();
}

test('asks before joining when the link launches the app', async () => {
  jest.mocked(getLinkingURL).mockReturnValueOnce(INVITE_URL);

  const { membershipApi } = await renderMembershipApp();

  expect(screen.getByRole('heading', CONFIRMATION_HEADING)).toBeOnTheScreen();
  expect(membershipApi.joinList).not.toHaveBeenCalled();
});

test('asks when the link arrives on the open Invite screen', async () => {
  await renderInviteScreen();

  await openInviteLink();

  expect(screen.getByRole('heading', CONFIRMATION_HEADING)).toBeOnTheScreen();
});

test('returns to the solo List on “Not now”', async () => {
  await renderMembershipApp();
  await openInviteLink();

  await pressByRole('button', 'Not now');

  expect(screen.getByRole('button', { name: 'Have a code?' })).toBeOnTheScreen();
});

test('does not join without a name', async () => {
  const { membershipApi } = await renderMembershipApp({ displayName: DEFAULT_DISPLAY_NAME });
  await openInviteLink();

  await pressByRole('button', 'Join list');

  expect(screen.getByRole('alert', { name: 'Enter your name.' })).toBeOnTheScreen();
  expect(membershipApi.joinList).not.toHaveBeenCalled();
});

test('joins under the typed name', async () => {
  const { server } = await renderMembershipApp({ displayName: DEFAULT_DISPLAY_NAME });
  await openInviteLink();
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Maya');

  await pressByRole('button', 'Join list');

  const expectedMember = { displayName: 'Maya', listId: INVITER_LIST_ID };
  expect(server.members.get(MEMBER_ID)).toMatchObject(expectedMember);
});

test('offers the merge after the confirmation', async () => {
  await renderMembershipApp({ buildList: (builder) => builder.addTask('Buy milk') });
  await openInviteLink();

  await pressByRole('button', 'Join list');

  expect(screen.getByRole('heading', { name: 'Bring your task along?' })).toBeOnTheScreen();
});

test('leads from an expired link to the code field', async () => {
  const { membershipApi } = await renderMembershipApp();
  membershipApi.getInvitePreview.mockRejectedValue(createRefusal({ code: 'inviteExpired' }));
  await openInviteLink();

  await pressByRole('button', 'Enter another code');

  expect(screen.getByLabelText('Invite code')).toBeOnTheScreen();
});

test('checks the link again on Retry', async () => {
  const { membershipApi } = await renderMembershipApp();
  membershipApi.getInvitePreview.mockRejectedValueOnce(createRefusal({ code: 'unreachable' }));
  await openInviteLink();

  await pressByRole('button', 'Retry');

  expect(screen.getByRole('heading', CONFIRMATION_HEADING)).toBeOnTheScreen();
});

test('tells a member with a partner to leave first', async () => {
  const { membershipApi } = await renderMembershipApp({ partnerName: 'Sam' });

  await openInviteLink();

  expect(screen.getByRole('alert', { name: /leave this one first/ })).toBeOnTheScreen();
  expect(membershipApi.joinList).not.toHaveBeenCalled();
});

test('continues with the link after the member has left', async () => {
  await renderMembershipApp({ partnerName: 'Sam' });
  await openInviteLink();
  await pressByRole('button', 'Leave list');

  await pressByRole('button', 'Leave without a copy');

  expect(screen.getByRole('heading', CONFIRMATION_HEADING)).toBeOnTheScreen();
});
