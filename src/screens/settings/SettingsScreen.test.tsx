import { act, screen } from '@testing-library/react-native';

import { MEMBER_ID } from '../../../tests/support/fixtures/factories';
import { advanceTime, pressByRole, renderTab } from '../../../tests/support/screens/renderApp';
import type { SignInMethod } from '../../domain/account/account';
import { AccountScreen } from '../account/AccountScreen';
import { InviteScreen } from '../invite/InviteScreen';

async function renderSavedAccount(method: SignInMethod) {
  const { device } = await renderTab('Settings');
  act(() => device.user.setValue({ id: MEMBER_ID, account: { method, email: null } }));
  await advanceTime();
}

test.each([
  ['Sam', 'Sharing with Sam'],
  [null, 'Just you for now'],
])('with partner %s, the overline is "%s"', async (partnerName, expectedText) => {
  await renderTab('Settings', { partnerName });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the new name of the partner', async () => {
  const { partnerClient } = await renderTab('Settings');

  partnerClient.updateProfile({ displayName: 'Sammy' });
  await advanceTime();

  expect(screen.getByText('Sharing with Sammy')).toBeOnTheScreen();
});

test('shows the version', async () => {
  await renderTab('Settings');

  expect(screen.getByText('Eitherway 1.0.0')).toBeOnTheScreen();
});

describe('the account', () => {
  test.each([/^Save your account/, /^Account, Not saved$/])('opens from %s', async (name) => {
    await renderTab('Settings');

    await pressByRole('button', name);

    expect(screen.UNSAFE_queryByType(AccountScreen)).not.toBeNull();
  });

  test.each([
    ['apple', 'Account, Saved with Apple'],
    ['google', 'Account, Saved with Google'],
    ['email', 'Account, Saved with email'],
  ] as const)('names the method %s', async (method, name) => {
    await renderSavedAccount(method);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('has no warning once saved', async () => {
    await renderSavedAccount('email');

    expect(screen.queryByText('Save your account')).not.toBeOnTheScreen();
  });
});

describe('membership', () => {
  test.each([
    ['Partner, Sam', 'Sam'],
    ['Invite, Share or join', null],
  ])('opens Invite from "%s"', async (rowName, partnerName) => {
    await renderTab('Settings', { partnerName });

    await pressByRole('button', rowName);

    expect(screen.UNSAFE_queryByType(InviteScreen)).not.toBeNull();
  });

  test('asks before leaving', async () => {
    await renderTab('Settings');

    await pressByRole('button', 'Leave list');

    expect(screen.getByRole('heading', { name: /^Leave .*\?$/ })).toBeOnTheScreen();
  });

  test('has no Leave list on a solo list', async () => {
    await renderTab('Settings', { partnerName: null });

    expect(screen.queryByRole('button', { name: 'Leave list' })).not.toBeOnTheScreen();
  });
});

describe('Privacy', () => {
  const PRIVACY_URL = 'https://eitherway.example/privacy';

  test('opens the page at the link origin', async () => {
    const { services } = await renderTab('Settings');

    await pressByRole('button', 'Privacy');

    expect(services.sharing.openWebPage).toHaveBeenCalledWith(PRIVACY_URL);
  });

  test('gives the address when no browser opens', async () => {
    const { services, getAnnouncement } = await renderTab('Settings');
    services.sharing.openWebPage.mockRejectedValue(new Error('No matching activity'));

    await pressByRole('button', 'Privacy');

    expect(getAnnouncement()).toBe(`Couldn’t open ${PRIVACY_URL}`);
  });
});

describe('Export tasks', () => {
  function renderWithTask() {
    return renderTab('Settings', { buildList: (builder) => builder.addTask('Buy milk') });
  }

  async function exportWithFailure() {
    const app = await renderWithTask();
    app.services.sharing.shareFile.mockRejectedValueOnce(new Error('No space left on device'));
    await pressByRole('button', 'Export tasks');
    return app;
  }

  test('shares a CSV file, offline too', async () => {
    const { services, device } = await renderWithTask();
    act(() => device.network.setConnected(false));

    await pressByRole('button', 'Export tasks');

    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      name: 'eitherway-tasks-2027-01-13.csv',
      mimeType: 'text/csv',
      content: expect.stringContaining('"Buy milk","Open"'),
    });
  });

  test('says so when there is nothing to export', async () => {
    const { services, getAnnouncement } = await renderTab('Settings');

    await pressByRole('button', 'Export tasks');

    expect(getAnnouncement()).toBe('There are no tasks to export yet.');
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });

  test('opens one share sheet for a double tap', async () => {
    const { services } = await renderWithTask();
    services.sharing.shareFile.mockReturnValue(new Promise(() => {}));

    await pressByRole('button', 'Export tasks');
    await pressByRole('button', 'Export tasks');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  test('shows a failure', async () => {
    const { feedbackStore } = await exportWithFailure();

    expect(feedbackStore.getState().snackbars).toMatchObject([
      { text: 'Couldn’t export your tasks.' },
    ]);
  });

  test('reports a failure', async () => {
    const { device } = await exportWithFailure();

    expect(device.reportedErrors).toMatchObject([{ message: 'Sharing the export file failed' }]);
  });

  test('shares again on Retry', async () => {
    const { services } = await exportWithFailure();

    await pressByRole('button', 'Retry');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(2);
  });
});
