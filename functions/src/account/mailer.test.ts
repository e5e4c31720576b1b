import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../../../dev/endpoints';
import { createCodeEmail } from './codeEmail';
import { createSmtpMailer } from './mailer';

const refusingServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox for ${address}`)),
});

beforeAll(() => once(refusingServer.listen(0, LOOPBACK_HOST), 'listening'));
afterAll(() => new Promise<void>((resolve) => refusingServer.close(resolve)));

test('reads no settings before the first message', () => {
  const getSettings = jest.fn();

  createSmtpMailer(getSettings);

  expect(getSettings).not.toHaveBeenCalled();
});

test('keeps the recipient out of the error of a refused message', async () => {
  const { port } = refusingServer.server.address() as AddressInfo;
  const url = `smtp://${LOOPBACK_HOST}:${port}`;
  const mailer = createSmtpMailer(() => ({ url, senderAddress: 'codes@example.com' }));

  await expect(mailer.sendEmail('maya@example.com', createCodeEmail('482913'))).rejects.toEqual(
    new Error('SMTP delivery failed with {"code":"EENVELOPE","responseCode":550}'),
  );
});
