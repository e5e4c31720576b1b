import { Provider } from '@parse/node-apn';

import { MAX_DISPLAY_NAME_LENGTH, MAX_TITLE_LENGTH } from '../../../src/domain/limits';
import { PUSH_CONTENT } from '../../../tests/support/fixtures/pushContent';
import { createApnsTransport } from './apnsTransport';

jest.mock('@parse/node-apn', () => ({
  ...jest.requireActual('@parse/node-apn'),
  Provider: jest.fn(),
}));

const TOKEN = 'ab01'.repeat(16);
const MAX_PAYLOAD_BYTES = 4096;
const MAX_COLLAPSE_ID_BYTES = 64;
const LONGEST_DOCUMENT_ID = 'x'.repeat(1500);

function createTransport(failed: object[] = []) {
  const send = jest.fn().mockResolvedValue({ sent: [], failed });
  jest.mocked(Provider).mockReset().mockReturnValue({ send });
  const getSettings = jest.fn(() => ({ bundleId: 'app.eitherway', providerOptions: {} }));
  const transport = createApnsTransport(getSettings, () => Date.parse('2027-01-13T09:00Z'));
  return { transport, send, getSettings };
}

/** Resolves to the HTTP/2 headers and body that node-apn builds. */
async function captureRequest({ taskId = 'task-1', ...changes } = {}) {
  const { transport, send } = createTransport();
  const payload = { ...PUSH_CONTENT.payload, taskId };
  await transport.sendNotification(TOKEN, { ...PUSH_CONTENT, ...changes, payload });
  const [notification] = send.mock.lastCall;
  return { headers: notification.headers(), body: notification.compile() };
}

test('addresses an alert to the app, to expire after a day', async () => {
  const { headers } = await captureRequest();

  expect(headers).toMatchObject({
    'apns-topic': 'app.eitherway',
    'apns-push-type': 'alert',
    'apns-priority': 10,
    'apns-expiration': Date.parse('2027-01-14T09:00Z') / 1000,
  });
});

test('puts the payload under the body key', async () => {
  const { body } = await captureRequest();

  expect(JSON.parse(body)).toEqual({
    aps: { alert: { body: 'Sam added Buy milk' }, sound: 'default' },
    body: { kind: 'added', taskId: 'task-1', taskVersion: 1 },
  });
});

test('sends a silent notification as passive, without a sound', async () => {
  const { body } = await captureRequest({ isSilent: true });

  expect(JSON.parse(body).aps).toEqual({
    alert: { body: 'Sam added Buy milk' },
    'interruption-level': 'passive',
  });
});

test.each([
  { taskId: 'task-1', expected: true },
  { taskId: 'task-2', expected: false },
])('shares the collapse id of task-1 with $taskId: $expected', async ({ taskId, expected }) => {
  const first = await captureRequest();
  const second = await captureRequest({ taskId, text: 'Sam finished Buy milk' });

  expect(first.headers['apns-collapse-id'] === second.headers['apns-collapse-id']).toBe(expected);
});

test('keeps the collapse id of the longest task id within the limit', async () => {
  const { headers } = await captureRequest({ taskId: LONGEST_DOCUMENT_ID });

  expect(Buffer.byteLength(headers['apns-collapse-id'])).toBeLessThanOrEqual(MAX_COLLAPSE_ID_BYTES);
});

test('keeps the largest payload within the limit', async () => {
  // JSON needs six bytes for a control character, more than for any other UTF-16 unit.
  const name = '\u0001'.repeat(MAX_DISPLAY_NAME_LENGTH);
  const text = `${name} left ${'\u0001'.repeat(MAX_TITLE_LENGTH)} for either of you`;

  const { body } = await captureRequest({ text, taskId: LONGEST_DOCUMENT_ID });

  expect(Buffer.byteLength(body)).toBeLessThanOrEqual(MAX_PAYLOAD_BYTES);
});

test('reads no secret before the first send', () => {
  expect(createTransport().getSettings).not.toHaveBeenCalled();
});

test('reuses its connection', async () => {
  const { transport } = createTransport();

  await transport.sendNotification(TOKEN, PUSH_CONTENT);
  await transport.sendNotification(TOKEN, PUSH_CONTENT);

  expect(Provider).toHaveBeenCalledTimes(1);
});

test.each([
  { status: 410, reason: 'Unregistered' },
  { status: 410, reason: 'ExpiredToken' },
  { status: 400, reason: 'BadDeviceToken' },
])('reports an invalid token for $status $reason', async ({ status, reason }) => {
  const { transport } = createTransport([{ status, response: { reason } }]);

  await expect(transport.sendNotification(TOKEN, PUSH_CONTENT)).resolves.toBe('invalidToken');
});

test('reports a token that is not hexadecimal as invalid, without a request', async () => {
  const { transport, send } = createTransport();

  await expect(transport.sendNotification('../1', PUSH_CONTENT)).resolves.toBe('invalidToken');
  expect(send).not.toHaveBeenCalled();
});

test.each([
  ['403: InvalidProviderToken', { status: 403, response: { reason: 'InvalidProviderToken' } }],
  ['400: DeviceTokenNotForTopic', { status: 400, response: { reason: 'DeviceTokenNotForTopic' } }],
  ['429: TooManyRequests', { status: 429, response: { reason: 'TooManyRequests' } }],
  ['none: apn write timeout', { error: new Error('apn write timeout') }],
])('rejects with status %s', async (expected, failure) => {
  const { transport } = createTransport([failure]);

  await expect(transport.sendNotification(TOKEN, PUSH_CONTENT)).rejects.toThrow(expected);
});
