import { act, screen } from '@testing-library/react-native';

import { MEMBER_ID } from '../../../tests/support/fixtures/factories';
import {
  advanceTime,
  pressByRole,
  pressTab,
  renderApp,
} from '../../../tests/support/screens/renderApp';
import type { PermissionState } from '../../services/notifications';
import { getProfile } from '../../store/session';
import { createClient } from '../../sync/client';

const DENIED_NOTICE = 'Notifications are off in system settings';

interface Options {
  permission?: PermissionState;
  partnerName?: string | null;
  is24HourFormat?: boolean;
}

async function openSettings({
  permission = 'granted',
  partnerName,
  is24HourFormat = true,
}: Options = {}) {
  const app = await renderApp({
    partnerName,
    prepareLaunch({ services, device }) {
      services.push.getPermission.mockResolvedValue(permission);
      device.clockSettings.is24HourFormat = is24HourFormat;
    },
  });
  await pressTab('Settings');
  return app;
}

describe('switches', () => {
  test.each([
    ['Notify me', 'isEnabled'],
    ['Added', 'added'],
    ['Handed over', 'assigned'],
    ['Completed', 'completed'],
  ])('mirrors "%s" to the server as %s', async (label, field) => {
    const { server } = await openSettings();
    const { notify } = server.members.get(MEMBER_ID);

    await pressByRole('switch', label);

    expect(server.members.get(MEMBER_ID).notify).toEqual({ ...notify, [field]: false });
  });

  test('responds while offline', async () => {
    const { device } = await openSettings();
    act(() => device.network.setConnected(false));

    await pressByRole('switch', 'Completed');

    expect(screen.getByRole('switch', { name: 'Completed' })).not.toBeChecked();
  });

  test('keeps an offline change across a restart', async () => {
    const { device, services } = await openSettings();
    act(() => device.network.setConnected(false));
    await pressByRole('switch', 'Completed');

    const restartedClient = createClient(services);
    await restartedClient.start();

    expect(getProfile(restartedClient.listStore.getState().session).notify.completed).toBe(false);
  });

  test('uploads an offline change on reconnect', async () => {
    const { device, server } = await openSettings();
    act(() => device.network.setConnected(false));
    await pressByRole('switch', 'Completed');

    act(() => device.network.setConnected(true));
    await advanceTime();

    expect(server.members.get(MEMBER_ID).notify.completed).toBe(false);
  });

  test.each(['Added', 'Daily reminder'])('disables "%s" with the master switch', async (name) => {
    await openSettings();

    await pressByRole('switch', 'Notify me');

    expect(screen.getByRole('switch', { name })).toBeDisabled();
  });
});

describe('permission', () => {
  test('links to the system settings when it is denied', async () => {
    const { services } = await openSettings({ permission: 'denied' });

    await pressByRole('button', `${DENIED_NOTICE}, Open settings`);

    expect(services.push.openSystemSettings).toHaveBeenCalled();
  });

  test('is checked again on return to the app', async () => {
    const { services, device } = await openSettings({ permission: 'denied' });
    services.push.getPermission.mockResolvedValue('granted');

    act(() => device.enterForeground());
    await advanceTime();

    expect(screen.queryByText(DENIED_NOTICE)).toBeNull();
  });

  test('shows as denied after a refusal', async () => {
    const { services } = await openSettings({ permission: 'undetermined' });
    services.push.requestPermission.mockResolvedValue('denied');

    await pressByRole('button', /Allow notifications/);

    expect(screen.getByText(DENIED_NOTICE)).toBeOnTheScreen();
  });

  test('is not offered on a solo list without a reminder', async () => {
    await openSettings({ permission: 'undetermined', partnerName: null });

    expect(screen.queryByText('Allow notifications')).toBeNull();
  });
});

describe('daily reminder', () => {
  test('asks for the permission when it is switched on', async () => {
    const { services } = await openSettings({ permission: 'undetermined', partnerName: null });

    await pressByRole('switch', 'Daily reminder');

    expect(services.push.requestPermission).toHaveBeenCalledTimes(1);
  });

  test.each([
    { is24HourFormat: true, label: '18:00' },
    { is24HourFormat: false, label: '6 pm' },
  ])('stores the hour labeled $label', async ({ is24HourFormat, label }) => {
    const { client } = await openSettings({ is24HourFormat });
    await pressByRole('switch', 'Daily reminder');
    await pressByRole('button', /^Reminder time/);

    await pressByRole('radio', label);

    expect(client.preferencesStore.getState().reminderHour).toBe(18);
    expect(screen.getByRole('button', { name: `Reminder time, ${label}` })).toBeOnTheScreen();
  });
});
