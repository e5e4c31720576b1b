import { render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';

import { App, createAppDependencies } from '../../../App';
import {
  advanceTime,
  pressByRole,
  pressTab,
  renderTab,
} from '../../../tests/support/screens/renderApp';
import { THEMES } from '../../theme/palettes';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const OCEAN = THEMES.find((theme) => theme.name === 'Ocean')!;
const STORAGE_LATENCY_MS = 300;

async function selectDarkOcean() {
  const app = await renderTab('Settings');
  await pressByRole('radio', 'Ocean theme');
  await pressByRole('radio', 'Dark');
  return app;
}

/** Launches the app again on the same device, where each read takes `STORAGE_LATENCY_MS`. */
async function restartApp({ client, services }: Awaited<ReturnType<typeof renderTab>>) {
  screen.unmount();
  client.stop();
  jest.mocked(setBackgroundColorAsync).mockClear();
  jest.mocked(SplashScreen.hide).mockClear();

  async function multiGet(keys: readonly string[]) {
    await new Promise((resolve) => setTimeout(resolve, STORAGE_LATENCY_MS));
    return services.storage.multiGet(keys);
  }
  const storage = { ...services.storage, multiGet };
  render(<App dependencies={createAppDependencies({ ...services, storage })} />);
  await advanceTime();
}

async function finishLaunch() {
  await advanceTime(10 * STORAGE_LATENCY_MS);
}

test.each(THEMES.slice(1))('applies $name to the root background', async ({ name, light }) => {
  await renderTab('Settings');

  await pressByRole('radio', `${name} theme`);

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(light.background);
});

describe('a change applies at once', () => {
  test('to another tab', async () => {
    await selectDarkOcean();

    await pressTab('List');

    expect(screen.getByRole('heading', { name: 'Our list' })).toHaveStyle({
      color: OCEAN.dark.textPrimary,
    });
  });

  test('to a sheet', async () => {
    await selectDarkOcean();

    await pressByRole('button', /^Display name,/);

    expect(screen.getByText('Cancel')).toHaveStyle({ color: OCEAN.dark.accent });
  });

  test('to the keyboard', async () => {
    await selectDarkOcean();

    await pressTab('List');

    expect(screen.getByLabelText('Add a task')).toHaveProp('keyboardAppearance', 'dark');
  });

  test('to the status bar', async () => {
    await selectDarkOcean();

    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
  });
});

describe('the next launch', () => {
  test.each(['Ocean theme', 'Dark', 'My colour, Pink'])('keeps "%s"', async (name) => {
    const app = await renderTab('Settings');
    await pressByRole('radio', name);

    await restartApp(app);
    await finishLaunch();
    await pressTab('Settings');

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  test('keeps the splash screen until the stored theme is read', async () => {
    await restartApp(await selectDarkOcean());

    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  test('hides the splash screen once the stored theme is read', async () => {
    await restartApp(await selectDarkOcean());

    await finishLaunch();

    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('never applies another theme first', async () => {
    await restartApp(await selectDarkOcean());
    await finishLaunch();

    expect(jest.mocked(setBackgroundColorAsync).mock.calls).toEqual([[OCEAN.dark.background]]);
  });
});
