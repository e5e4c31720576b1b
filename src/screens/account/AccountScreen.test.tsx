import { act, screen } from '@testing-library/react-native';

import {
  createPendingSignIn,
  EMAIL_ACCOUNT,
} from '../../../tests/support/fakes/fakeAccountServices';
import { MEMBER_ID } from '../../../tests/support/fixtures/factories';
import {
  enterCode,
  getHeading,
  renderAccount,
  submitAddress,
} from '../../../tests/support/screens/accountScreen';
import { getTask, pressByRole } from '../../../tests/support/screens/renderApp';
import { TAB_ROLE } from '../../components/TabBar';

const WITH_TASK: Parameters<typeof renderAccount>[0] = {
  buildList: (builder) => builder.addTask('Buy milk'),
};

function queryTaskRow() {
  return screen.queryByRole('button', { name: /^Buy milk/ });
}

describe('saving', () => {
  test.each(['Apple', 'Google'])('shows %s as the method once saved', async (providerLabel) => {
    await renderAccount();

    await pressByRole('button', `Continue with ${providerLabel}`);

    expect(screen.getByText(`Signed in with ${providerLabel}`)).toBeOnTheScreen();
  });

  test('announces the saved account', async () => {
    const { getAnnouncement } = await renderAccount();

    await pressByRole('button', 'Continue with Google');

    expect(getAnnouncement()).toBe('Your account is saved');
  });

  test('shows no error for a cancelled provider', async () => {
    const { services } = await renderAccount();
    services.identityProvider.requestCredential.mockResolvedValue(null);

    await pressByRole('button', 'Continue with Apple');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Continue with Apple' })).toBeEnabled();
  });

  test('saves on Retry after an outage', async () => {
    const { device } = await renderAccount();
    act(() => device.network.setConnected(false));
    await pressByRole('button', 'Continue with Google');
    act(() => device.network.setConnected(true));

    await pressByRole('button', 'Retry');

    expect(getHeading('Your account is saved')).toBeOnTheScreen();
  });

  test('lets the user leave while a request is pending', async () => {
    const { services } = await renderAccount();
    services.accountApi.linkCredential.mockReturnValue(new Promise(() => {}));
    await pressByRole('button', 'Continue with Google');

    await pressByRole('button', 'Back');

    expect(screen.getByRole(TAB_ROLE, { name: 'List' })).toBeOnTheScreen();
  });
});

describe('signing in', () => {
  async function renderMergePrompt() {
    const app = await renderAccount(WITH_TASK);
    app.services.accountApi.findAccount.mockResolvedValue(createPendingSignIn(app.device, 'saved'));
    await pressByRole('button', 'Already saved one? Sign in');
    await pressByRole('button', 'Continue with Google');
    return app;
  }

  test('warns that the shared list stays behind', async () => {
    await renderMergePrompt();

    expect(
      screen.getByRole('alert', { name: /leave the list you share with Sam/ }),
    ).toBeOnTheScreen();
  });

  test('opens the List with the merged task', async () => {
    const { client } = await renderMergePrompt();

    await pressByRole('button', 'Merge my tasks');

    expect(queryTaskRow()).toBeOnTheScreen();
    expect(getTask(client, 'Buy milk').listId).toBe('list-of-saved');
  });

  test('keeps the member when the prompt is cancelled', async () => {
    const { device } = await renderMergePrompt();

    await pressByRole('button', 'Cancel');

    expect(device.user.getValue()?.id).toBe(MEMBER_ID);
  });

  test('saves an address without an account with the same code', async () => {
    const { services } = await renderAccount();
    await pressByRole('button', 'Already saved one? Sign in');
    await submitAddress();
    await enterCode('482913');

    await pressByRole('button', 'Save this list');

    expect(getHeading('Your account is saved')).toBeOnTheScreen();
    expect(services.accountApi.requestEmailCode).toHaveBeenCalledTimes(1);
  });
});

describe('a saved account', () => {
  test('warns about unsynced changes before signing out', async () => {
    const { client, device } = await renderAccount({ ...WITH_TASK, account: EMAIL_ACCOUNT });
    act(() => device.network.setConnected(false));
    act(() => void client.commands.completeTask(getTask(client, 'Buy milk').id, null));

    await pressByRole('button', 'Sign out');

    expect(screen.getByRole('alert', { name: /1 change hasn’t synced/ })).toBeOnTheScreen();
  });

  test.each([
    ['Sign out', 'Sign out of this phone'],
    ['Delete account', 'Delete my account'],
  ])('opens an empty List after %s', async (rowLabel, confirmLabel) => {
    await renderAccount({ ...WITH_TASK, account: EMAIL_ACCOUNT });
    await pressByRole('button', rowLabel);

    await pressByRole('button', confirmLabel);

    expect(screen.getByText(/No tasks yet/)).toBeOnTheScreen();
  });

  test('refuses deletion with another Apple account', async () => {
    const { services } = await renderAccount({ account: { method: 'apple', email: null } });
    services.accountApi.reauthenticateUser.mockResolvedValue(null);
    await pressByRole('button', 'Delete account');

    await pressByRole('button', 'Delete my account');

    expect(screen.getByRole('alert', { name: /different Apple account/ })).toBeOnTheScreen();
    expect(services.accountApi.deleteAccount).not.toHaveBeenCalled();
  });
});

describe('lost credentials', () => {
  async function renderLostCredentials() {
    const app = await renderAccount({ ...WITH_TASK, account: EMAIL_ACCOUNT });
    act(() => app.device.user.setValue(null));
    return app;
  }

  test('fills in the account’s address', async () => {
    await renderLostCredentials();

    await pressByRole('button', 'Continue with email');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL_ACCOUNT.email);
  });

  test('returns to the cached list without a prompt', async () => {
    const { services, device } = await renderLostCredentials();
    services.accountApi.verifyEmailCode.mockResolvedValue(createPendingSignIn(device, MEMBER_ID));
    await submitAddress();

    await enterCode('482913');

    expect(queryTaskRow()).toBeOnTheScreen();
  });

  test('moves the tasks to a new list', async () => {
    const { client } = await renderLostCredentials();
    await pressByRole('button', 'Continue on a new list');

    await pressByRole('button', 'Start a new list');

    expect(queryTaskRow()).toBeOnTheScreen();
    expect(getTask(client, 'Buy milk').createdBy).not.toBe(MEMBER_ID);
  });
});
