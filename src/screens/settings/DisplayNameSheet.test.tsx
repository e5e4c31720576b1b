import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressByRole, renderTab } from '../../../tests/support/screens/renderApp';

function getNameField() {
  return screen.getByLabelText('Your name');
}

async function openSheet() {
  await pressByRole('button', /^Display name,/);
}

async function typeName(text: string) {
  await openSheet();
  fireEvent.changeText(getNameField(), text);
}

async function saveName(text: string) {
  await typeName(text);
  await pressByRole('button', 'Save');
}

test.each([
  ['Maya', 'Maya'],
  ['Me', ''],
])('for a member named %s, the field starts as "%s"', async (displayName, expectedText) => {
  await renderTab('Settings', { displayName });

  await openSheet();

  expect(getNameField()).toHaveDisplayValue(expectedText);
});

test('sends the name to the partner without stray spaces', async () => {
  const { partnerClient } = await renderTab('Settings');

  await saveName('  Maya   Rose ');

  expect(partnerClient.listStore.getState().session.partner?.displayName).toBe('Maya Rose');
});

test('saves with the return key', async () => {
  await renderTab('Settings');
  await typeName('May');

  fireEvent(getNameField(), 'submitEditing');
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Display name, May' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your name')).not.toBeOnTheScreen();
});

test('announces the saved name', async () => {
  const { getAnnouncement } = await renderTab('Settings');

  await saveName('May');

  expect(getAnnouncement()).toBe('Your name is May');
});

describe('offline', () => {
  async function saveNameOffline(text: string) {
    const app = await renderTab('Settings');
    act(() => app.device.network.setConnected(false));
    await saveName(text);
    return app;
  }

  test('shows the name at once', async () => {
    await saveNameOffline('May');

    expect(screen.getByRole('button', { name: 'Display name, May' })).toBeOnTheScreen();
  });

  test('sends the name after reconnecting', async () => {
    const { device, partnerClient } = await saveNameOffline('May');

    act(() => device.network.setConnected(true));
    await advanceTime();

    expect(partnerClient.listStore.getState().session.partner?.displayName).toBe('May');
  });
});

test.each([
  ['   ', 'Enter your name.'],
  ['x'.repeat(31), 'A name can have up to 30 characters.'],
  ['me', 'Use a name that your partner will recognise.'],
])('refuses "%s" without losing it', async (text, expectedError) => {
  await renderTab('Settings');

  await saveName(text);

  expect(screen.getByRole('alert', { name: expectedError })).toBeOnTheScreen();
  expect(getNameField()).toHaveProp('value', text);
});

test('clears the error on the next keystroke', async () => {
  await renderTab('Settings');
  await saveName('');

  fireEvent.changeText(getNameField(), 'M');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test.each([
  [
    'a scrim tap',
    'May',
    () => fireEvent.press(screen.getByTestId('sheet-scrim', { includeHiddenElements: true })),
  ],
  ['Cancel', 'Maya', () => pressByRole('button', 'Cancel')],
])('after %s the sheet reopens with "%s"', async (_method, expectedText, closeSheet) => {
  await renderTab('Settings');
  await typeName('May');
  await closeSheet();

  await openSheet();

  expect(getNameField()).toHaveDisplayValue(expectedText);
});
