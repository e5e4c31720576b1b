import { act, fireEvent, screen } from '@testing-library/react-native';

import { createRefusal, OWN_CODE } from '../../../tests/support/fakes/fakeMembershipApi';
import { LIST_ID, MEMBER_ID, NOW_MS, PARTNER_ID } from '../../../tests/support/fixtures/factories';
import {
  renderInviteScreen,
  renderMembershipApp,
} from '../../../tests/support/screens/inviteScreen';
import { advanceTime, pressByRole, pressTab } from '../../../tests/support/screens/renderApp';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../domain/dates/time';
import { DEFAULT_DISPLAY_NAME } from '../../domain/members/member';
import { COPIED_DURATION_MS } from './ShareButtons';

const CODE_LABEL = 'Your code: K, 7, M, Q, 4, X';

async function enterName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Your name'), name);
  await pressByRole('button', 'Continue');
}

async function setElapsedTime(elapsedMs: number) {
  jest.setSystemTime(NOW_MS + elapsedMs);
  await advanceTime(SECOND_MS);
}

describe('a member without a name', () => {
  test.each(['', 'me'])('gets no code for the name "%s"', async (name) => {
    const { membershipApi } = await renderInviteScreen({ displayName: DEFAULT_DISPLAY_NAME });

    await enterName(name);

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(membershipApi.createInvite).not.toHaveBeenCalled();
  });

  test('gets a code once the server has their name', async () => {
    const { server } = await renderInviteScreen({ displayName: DEFAULT_DISPLAY_NAME });

    await enterName('Maya');

    expect(screen.getByLabelText(CODE_LABEL)).toBeOnTheScreen();
    expect(server.members.get(MEMBER_ID)?.displayName).toBe('Maya');
  });

  test('is not asked again when a stale snapshot lacks the name', async () => {
    const { server } = await renderInviteScreen({ displayName: DEFAULT_DISPLAY_NAME });
    await enterName('Maya');

    server.writeMember(MEMBER_ID, { displayName: DEFAULT_DISPLAY_NAME });
    await advanceTime();

    expect(screen.queryByLabelText('Your name')).toBeNull();
  });
});

describe('the member’s code', () => {
  test('is shared as a link with the code in the message', async () => {
    const { services } = await renderInviteScreen();

    await pressByRole('button', 'Share link');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      'Join my list on Eitherway with the code K7MQ4X, or open https://eitherway.example/join/K7MQ4X',
    );
  });

  test('is copied with a confirmation', async () => {
    const { services } = await renderInviteScreen();

    await pressByRole('button', 'Copy code');

    expect(services.sharing.copyText).toHaveBeenCalledWith(OWN_CODE);
    expect(screen.getByRole('button', { name: 'Copied' })).toBeOnTheScreen();
  });

  test('offers Copy again after the confirmation', async () => {
    await renderInviteScreen();
    await pressByRole('button', 'Copy code');

    await advanceTime(COPIED_DURATION_MS);

    expect(screen.getByRole('button', { name: 'Copy code' })).toBeOnTheScreen();
  });

  test('shows a failure to share', async () => {
    const { services } = await renderInviteScreen();
    services.sharing.shareText.mockRejectedValue(new Error('No activity found'));

    await pressByRole('button', 'Share link');

    expect(screen.getByRole('alert', { name: /Read out the code/ })).toBeOnTheScreen();
  });

  test('is replaced by New code', async () => {
    const { getAnnouncement } = await renderInviteScreen();

    await pressByRole('button', 'New code');

    expect(screen.getByLabelText('Your code: B, 3, T, N, 8, E')).toBeOnTheScreen();
    expect(getAnnouncement()).toBe('New code: B, 3, T, N, 8, E');
  });

  test('is a placeholder while it loads', async () => {
    const { device } = await renderInviteScreen();
    device.network.injectFault({ responseDelayMs: Infinity });

    await pressByRole('button', 'New code');

    expect(screen.getByLabelText('Getting your code')).toBeOnTheScreen();
  });

  test('is fetched again, not regenerated, by Retry', async () => {
    const { membershipApi } = await renderInviteScreen();
    membershipApi.createInvite.mockRejectedValueOnce(createRefusal({ code: 'unreachable' }));
    await pressByRole('button', 'New code');

    await pressByRole('button', 'Retry');

    expect(screen.getByLabelText(CODE_LABEL)).toBeOnTheScreen();
  });

  test('loads when the network returns', async () => {
    const { device } = await renderMembershipApp();
    act(() => device.network.setConnected(false));
    await pressByRole('button', /^Better with two/);
    expect(screen.getByText('Couldn’t get your code')).toBeOnTheScreen();

    act(() => device.network.setConnected(true));
    await advanceTime();

    expect(screen.getByLabelText(CODE_LABEL)).toBeOnTheScreen();
  });

  test('counts down', async () => {
    await renderInviteScreen();

    await setElapsedTime(45 * HOUR_MS);

    expect(screen.getByText('Expires in 2 hours')).toBeOnTheScreen();
  });

  test('cannot be shared after it expires', async () => {
    await renderInviteScreen();

    await setElapsedTime(48 * HOUR_MS);

    expect(screen.getByText('This code has expired.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share link' })).toBeNull();
  });

  test('can be shared from a device whose clock is days ahead', async () => {
    await renderInviteScreen({
      prepareLaunch: ({ device }) => (device.clockSettings.skewMs = 3 * DAY_MS),
    });

    expect(screen.getByRole('button', { name: 'Share link' })).toBeOnTheScreen();
  });
});

test('shows the partner who joins while the screen is open', async () => {
  const { server } = await renderInviteScreen();

  server.writeMember(PARTNER_ID, { listId: LIST_ID, displayName: 'Sam' });
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'You’re both in' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Sam, Your partner')).toBeOnTheScreen();
});

test('tells a paired member the way out when the partner lost their account', async () => {
  await renderMembershipApp({ partnerName: 'Sam' });
  await pressTab('Settings');

  await pressByRole('button', /^Partner,/);

  expect(screen.getByText(/leave with a copy of the tasks, then invite/)).toBeOnTheScreen();
});
