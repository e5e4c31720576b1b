import { screen } from '@testing-library/react-native';

import { pressByRole, renderApp } from '../../../tests/support/screens/renderApp';
import type { PermissionState } from '../../services/notifications';

const ACCEPT_LABEL = 'Turn on notifications';

function launchApp(permission: PermissionState, partnerName: string | null = 'Sam') {
  return renderApp({
    partnerName,
    prepareLaunch: ({ services }) => services.push.getPermission.mockResolvedValue(permission),
  });
}

function isPromptVisible() {
  return screen.queryByRole('button', { name: ACCEPT_LABEL }) !== null;
}

test.each([
  { permission: 'undetermined', partnerName: 'Sam', expected: true },
  { permission: 'undetermined', partnerName: null, expected: false },
  { permission: 'granted', partnerName: 'Sam', expected: false },
  { permission: 'denied', partnerName: 'Sam', expected: false },
] as const)(
  'shows with permission $permission and partner $partnerName: $expected',
  async (row) => {
    await launchApp(row.permission, row.partnerName);

    expect(isPromptVisible()).toBe(row.expected);
  },
);

test('shows no system dialog at launch', async () => {
  const { services } = await launchApp('undetermined');

  expect(services.push.requestPermission).not.toHaveBeenCalled();
});

test.each([
  { label: ACCEPT_LABEL, expectedCount: 1 },
  { label: 'Not now', expectedCount: 0 },
])('closes on "$label" with $expectedCount system dialogs', async ({ label, expectedCount }) => {
  const { services } = await launchApp('undetermined');

  await pressByRole('button', label);

  expect(isPromptVisible()).toBe(false);
  expect(services.push.requestPermission).toHaveBeenCalledTimes(expectedCount);
});
