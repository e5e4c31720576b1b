import { AccessibilityInfo } from 'react-native';

import { deviceScreenReader } from './screenReader';

function subscribeWhileEnabled() {
  const initialStatus = Promise.resolve(true);
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockReturnValue(initialStatus);
  const handler = jest.fn();
  const unsubscribe = deviceScreenReader.subscribeToStatus(handler);
  const [, emitChange] = jest.mocked(AccessibilityInfo.addEventListener).mock.lastCall;
  return { initialStatus, handler, unsubscribe, emitChange };
}

test('emits the initial status', async () => {
  const { initialStatus, handler } = subscribeWhileEnabled();

  await initialStatus;

  expect(handler.mock.calls).toEqual([[true]]);
});

test('drops an initial status that arrives after a change', async () => {
  const { initialStatus, handler, emitChange } = subscribeWhileEnabled();

  emitChange(false);
  await initialStatus;

  expect(handler.mock.calls).toEqual([[false]]);
});

test('drops an initial status that arrives after unsubscribing', async () => {
  const { initialStatus, handler, unsubscribe } = subscribeWhileEnabled();

  unsubscribe();
  await initialStatus;

  expect(handler).not.toHaveBeenCalled();
});
