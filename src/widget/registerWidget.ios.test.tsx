import { registerComponent, registerHeadlessTask } from '../../tests/support/fakeLauncher';
import { createWidgetDevice } from '../../tests/support/widgetDevice';

test('registers nothing on iOS', async () => {
  const { services } = await createWidgetDevice();

  expect(registerHeadlessTask).not.toHaveBeenCalled();
  expect(registerComponent).not.toHaveBeenCalled();
  expect(services.push.onWidgetRefresh).not.toHaveBeenCalled();
});
