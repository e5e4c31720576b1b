import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  createWidgetDevice,
  startHeadlessProcess,
} from '../../../tests/support/devices/widgetDevice';
import {
  addWidget,
  getDrawnTitles,
  getWidgetInfo,
  mockNativeModule,
  registerComponent,
  WIDGET_ID,
} from '../../../tests/support/fakes/fakeLauncher';

const { finishWidgetConfiguration } = mockNativeModule;
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

function flushPromises() {
  return act(() => jest.advanceTimersByTimeAsync(0));
}

async function renderRegisteredScreen() {
  const [, getComponent] = registerComponent.mock.lastCall!;
  const RegisteredScreen = getComponent();
  render(<RegisteredScreen widgetInfo={getWidgetInfo(WIDGET_ID)} />);
  await flushPromises();
}

async function openConfiguration(deviceOptions = {}) {
  const widgetDevice = await createWidgetDevice(deviceOptions);
  await addWidget();
  await renderRegisteredScreen();
  return widgetDevice;
}

async function chooseTheirsThenPress(buttonName: string) {
  fireEvent.press(screen.getByRole('radio', { name: /^Theirs/ }));
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await flushPromises();
}

test('selects All for a new widget', async () => {
  await openConfiguration();

  expect(screen.getByRole('radio', { name: /^All/ })).toBeChecked();
});

test.each([
  ['All, Everything on the list, 3 tasks', /Water plants.*Return the parcel.*Buy milk$/],
  ['Mine, Tasks for you or for either of you, 2 tasks', /Water plants.*Buy milk$/],
  ['Theirs, Tasks for Sam, 1 task', /Return the parcel$/],
])('previews "%s"', async (name, expectedText) => {
  await openConfiguration();

  expect(screen.getByRole('radio', { name })).toHaveTextContent(expectedText);
});

test('draws the saved filter', async () => {
  await openConfiguration();

  await chooseTheirsThenPress('Save');

  expect(getDrawnTitles()).toEqual(['Return the parcel']);
});

test('starts from the saved filter in a later process', async () => {
  const { client, device } = await openConfiguration();
  await chooseTheirsThenPress('Save');
  screen.unmount();
  client.stop();
  startHeadlessProcess(device);

  await renderRegisteredScreen();

  expect(screen.getByRole('radio', { name: /^Theirs/ })).toBeChecked();
});

test.each([
  ['Save', 'ok'],
  ['Cancel', 'cancel'],
  ['Close', 'cancel'],
])(
  'a double tap on %s sets the result "%s" once, offline too',
  async (buttonName, expectedResult) => {
    const { device } = await openConfiguration();
    act(() => device.network.setConnected(false));

    await chooseTheirsThenPress(buttonName);
    await chooseTheirsThenPress(buttonName);

    expect(finishWidgetConfiguration.mock.calls).toEqual([[WIDGET_ID, expectedResult]]);
  },
);

test('stores no filter on Cancel', async () => {
  const { client } = await openConfiguration();

  await chooseTheirsThenPress('Cancel');

  expect(client.preferencesStore.getState().widgetFilters).toEqual({});
});

test('cancels on the back button', async () => {
  await openConfiguration();
  const [, pressBack] = addBackListener.mock.lastCall!;

  expect(pressBack()).toBe(true);

  expect(finishWidgetConfiguration).toHaveBeenCalledWith(WIDGET_ID, 'cancel');
});

test('creates no account before the first launch', async () => {
  const { device } = await openConfiguration({ hasLaunched: false });

  await chooseTheirsThenPress('Save');

  expect(device.user.getValue()).toBeNull();
});
