import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { advanceTime, pressByRole, pressTab, renderApp } from './tests/support/screens/renderApp';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

beforeEach(() => jest.mocked(SplashScreen.hide).mockClear());

function renderWithFailedRead() {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  return renderApp({
    prepareLaunch: ({ services }) =>
      jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('SQLITE_BUSY')),
  });
}

test.each(['Recurring', 'Done', 'Settings'])('opens %s from its tab', async (name) => {
  await renderApp();

  await pressTab(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('hides the splash screen without a network', async () => {
  await renderApp({ prepareLaunch: ({ device }) => device.network.setConnected(false) });

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('keeps the splash screen until the stored data is read', async () => {
  await renderApp({
    prepareLaunch: ({ services }) =>
      jest.spyOn(services.storage, 'multiGet').mockReturnValue(new Promise(() => {})),
  });

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('shows the crash screen if the stored data cannot be read', async () => {
  await renderWithFailedRead();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('reports a crash', async () => {
  const { device } = await renderWithFailedRead();

  expect(device.reportedErrors).toMatchObject([{ message: 'Reading the stored data failed' }]);
});

test('opens the List after Restart', async () => {
  await renderWithFailedRead();

  await pressByRole('button', 'Restart');
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Our list' })).toBeOnTheScreen();
});
