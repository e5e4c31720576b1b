import { act, screen } from '@testing-library/react-native';

import { PARTNER_ID } from '../../../tests/support/fixtures/factories';
import { renderMembershipApp } from '../../../tests/support/screens/inviteScreen';
import { advanceTime, pressByRole, pressTab } from '../../../tests/support/screens/renderApp';

const SHEET_HEADING = { name: 'Leave this list?' };

async function renderLeaveSheet() {
  const app = await renderMembershipApp({ partnerName: 'Sam' });
  await pressTab('Settings');
  await pressByRole('button', 'Leave list');
  return app;
}

test('stays on the list after Cancel', async () => {
  const { membershipApi } = await renderLeaveSheet();

  await pressByRole('button', 'Cancel');

  expect(screen.queryByRole('heading', SHEET_HEADING)).toBeNull();
  expect(membershipApi.leaveList).not.toHaveBeenCalled();
});

test.each([
  ['Leave with a copy', true],
  ['Leave without a copy', false],
])('leaves on “%s”', async (label, shouldCopyTasks) => {
  const { membershipApi, getAnnouncement } = await renderLeaveSheet();

  await pressByRole('button', label);

  expect(membershipApi.leaveList).toHaveBeenCalledWith({ shouldCopyTasks });
  expect(getAnnouncement()).toBe('You left the list');
  expect(screen.queryByRole('heading', SHEET_HEADING)).toBeNull();
});

test('shows the offline error in the sheet', async () => {
  const { device } = await renderLeaveSheet();
  act(() => device.network.setConnected(false));

  await pressByRole('button', 'Leave with a copy');

  expect(screen.getByRole('alert', { name: /offline/ })).toBeOnTheScreen();
});

test('closes when the partner leaves first', async () => {
  const { server } = await renderLeaveSheet();

  server.writeMember(PARTNER_ID, { listId: 'list-of-sam' });
  await advanceTime();

  expect(screen.queryByRole('heading', SHEET_HEADING)).toBeNull();
});
