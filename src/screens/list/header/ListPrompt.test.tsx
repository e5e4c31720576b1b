import { act, screen } from '@testing-library/react-native';

import { LIST_ID, PARTNER_ID } from '../../../../tests/support/fixtures/factories';
import { advanceTime, renderApp } from '../../../../tests/support/screens/renderApp';
import { DAY_MS, SECOND_MS } from '../../../domain/dates/time';

async function renderWithNewPartner() {
  const app = await renderApp({ partnerName: null });
  app.server.writeMember(PARTNER_ID, { listId: LIST_ID, displayName: 'Sam' });
  await advanceTime();
  return app;
}

test('announces that a partner has joined', async () => {
  const { getAnnouncement } = await renderWithNewPartner();

  expect(getAnnouncement()).toBe('You’re sharing with Sam');
});

test('asks about notifications while the join notice is still showing', async () => {
  const { notifications } = await renderWithNewPartner();

  act(() => notifications.permissionStore.setState('undetermined'));

  expect(screen.getByRole('button', { name: 'Turn on notifications' })).toBeOnTheScreen();
});

test('removes the join notice after a day', async () => {
  const { device } = await renderWithNewPartner();

  await advanceTime(DAY_MS);
  act(device.enterForeground);
  await advanceTime();

  expect(screen.queryByRole('button', { name: 'Dismiss notice' })).toBeNull();
});

test('tells the remaining member that the partner left', async () => {
  const { server } = await renderApp();

  server.writeMember(PARTNER_ID, { listId: 'another-list' });
  await advanceTime();

  expect(screen.getByText(/Their tasks are now in Either/)).toBeOnTheScreen();
});

test.each([
  [DAY_MS - SECOND_MS, false],
  [DAY_MS, true],
])('suggests saving the account %d ms after pairing: %s', async (elapsedMs, isSuggested) => {
  const { client, device } = await renderApp();
  act(() => client.preferencesStore.setState({ hasAnsweredNotificationPrompt: true }));

  await advanceTime(elapsedMs);
  act(device.enterForeground);
  await advanceTime();

  expect(screen.queryByRole('button', { name: 'Save account' }) !== null).toBe(isSuggested);
});
