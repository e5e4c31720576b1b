import { act, screen } from '@testing-library/react-native';
import { Linking, TextInput } from 'react-native';

import { createWidgetDevice } from '../../tests/support/devices/widgetDevice';
import { addWidget, getClickArea } from '../../tests/support/fakes/fakeLauncher';
import { advanceTime, pressByRole, renderApp } from '../../tests/support/screens/renderApp';
import { RowHighlight } from '../components/RowHighlight';
import { MINUTE_MS } from '../domain/dates/time';
import { registerWidget } from './registerWidget';

// An import would sort before fakeLauncher, which must load first.
const { registerApp } = jest.requireActual('../../App');

async function openLinkFromSettings(label: string) {
  const app = await renderApp({ buildList: (builder) => builder.addTask('Buy milk') });
  registerWidget(app, () => null);
  await act(() => addWidget());
  await pressByRole('tab', 'Settings');

  const url = getClickArea(label).clickActionData.uri;
  act(() => {
    for (const [, handler] of jest.mocked(Linking.addEventListener).mock.calls) handler({ url });
  });
  await advanceTime(100);
}

test('creates no account for a widget placed before the first launch', async () => {
  const { device, services } = await createWidgetDevice({ hasLaunched: false });
  registerApp(services);

  await addWidget();
  await advanceTime(MINUTE_MS);

  expect(device.user.getValue()).toBeNull();
});

test('focuses the add field from the plus button', async () => {
  await openLinkFromSettings('Add a task');

  expect(screen.getByRole('tab', { name: 'List' })).toBeSelected();
  expect(TextInput.prototype.focus).toHaveBeenCalled();
});

test('highlights a task on the List from its title', async () => {
  await openLinkFromSettings('Buy milk, assigned to either of you');

  expect(screen.getByRole('tab', { name: 'List' })).toBeSelected();
  expect(screen.UNSAFE_getAllByType(RowHighlight)).toHaveLength(1);
});
