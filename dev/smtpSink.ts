import { createServer } from 'node:http';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST, MAILBOX_PORT, SMTP_PORT } from './endpoints';

// Accepts the emulated functions' email, prints each sign-in code, and delivers nothing.
// GET /?address=<recipient> on MAILBOX_PORT returns that recipient's latest message, or null.

export interface ReceivedMessage extends Pick<ParsedMail, 'subject' | 'text' | 'html'> {
  code: string | null;
}

const latestMessageByAddress = new Map<string, ReceivedMessage>();

function recordMessage(address: string, { subject, text, html }: ParsedMail): void {
  const code = text?.match(/\b\d{6}\b/)?.[0] ?? null;
  latestMessageByAddress.set(address.toLowerCase(), { subject, text, html, code });
  console.log(`Email to ${address}: code ${code}`);
}

new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData: (stream, session, callback): void => {
    simpleParser(stream).then((mail) => {
      for (const { address } of session.envelope.rcptTo) recordMessage(address, mail);
      callback();
    }, callback);
  },
}).listen(SMTP_PORT, LOOPBACK_HOST);

createServer((request, response) => {
  const { searchParams } = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`);
  const address = searchParams.get('address')?.toLowerCase() ?? '';
  response.setHeader('Content-Type', 'application/json');
  response.end(JSON.stringify(latestMessageByAddress.get(address) ?? null));
}).listen(MAILBOX_PORT, LOOPBACK_HOST);
