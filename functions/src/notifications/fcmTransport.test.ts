import { FirebaseMessagingError } from 'firebase-admin/messaging';

import { DAY_MS } from '../../../src/domain/dates/time';
import { PUSH_CONTENT } from '../../../tests/support/fixtures/pushContent';
import { createFcmTransport } from './fcmTransport';

const send = jest.fn();
const transport = createFcmTransport({ send });

/** Makes the send fail with the error that firebase-admin derives from an FCM v1 `errorCode`. */
function rejectSend(errorCode: string, message = 'Request failed') {
  send.mockRejectedValue(FirebaseMessagingError.fromServerError(errorCode, message));
}

beforeEach(() => send.mockReset());

test('sends a high-priority notification that is tagged with its task', async () => {
  await transport.sendNotification('token', PUSH_CONTENT);

  expect(send).toHaveBeenCalledWith({
    token: 'token',
    notification: { body: 'Sam added Buy milk' },
    data: { kind: 'added', taskId: 'task-1', taskVersion: '1', tag: 'task-1' },
    android: {
      priority: 'high',
      ttl: DAY_MS,
      notification: {
        tag: 'task-1',
        channelId: 'added',
        defaultSound: true,
        defaultVibrateTimings: true,
      },
    },
  });
});

test('sends a silent notification on the silent channel of its kind', async () => {
  await transport.sendNotification('token', { ...PUSH_CONTENT, isSilent: true });

  expect(send.mock.lastCall[0].android.notification).toMatchObject({
    channelId: 'added-silent',
    defaultSound: false,
    defaultVibrateTimings: false,
  });
});

test('sends a widget refresh as collapsible data of normal priority', async () => {
  await transport.sendWidgetRefresh('token');

  expect(send).toHaveBeenCalledWith({
    token: 'token',
    data: { kind: 'widgetRefresh' },
    android: { priority: 'normal', ttl: DAY_MS, collapseKey: 'widgetRefresh' },
  });
});

test.each([
  ['UNREGISTERED', 'Requested entity was not found.'],
  ['INVALID_ARGUMENT', 'The registration token is not a valid FCM registration token'],
])('reports an invalid token for %s: %s', async (errorCode, message) => {
  rejectSend(errorCode, message);

  await expect(transport.sendNotification('token', PUSH_CONTENT)).resolves.toBe('invalidToken');
});

test.each(['INVALID_ARGUMENT', 'PERMISSION_DENIED', 'QUOTA_EXCEEDED', 'UNAVAILABLE', 'INTERNAL'])(
  'rejects for %s, which says nothing about the token',
  async (errorCode) => {
    rejectSend(errorCode);

    await expect(transport.sendNotification('token', PUSH_CONTENT)).rejects.toThrow(
      'Request failed',
    );
  },
);
