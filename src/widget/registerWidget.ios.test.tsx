import { createWidgetDevice } from '../../tests/support/devices/widgetDevice';
import { registerComponent, registerHeadlessTask } from '../../tests/support/fakes/fakeLauncher';

test('registers nothing on iOS', async () => {
  const { services } = await createWidgetDevice();

  expect(registerHeadlessTask).not.toHaveBeenCalled();
  expect(registerComponent).not.toHaveBeenCalled();
  expect(services.push.onWidgetRefresh).not.toHaveBeenCalled();
});
