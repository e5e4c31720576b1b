import { LOOPBACK_HOST, MAILBOX_PORT } from '../../../dev/endpoints';
import type { ReceivedMessage } from '../../../dev/smtpSink';

/** Returns the latest message that dev/smtpSink.ts received for `address`, or null. */
export async function fetchLatestMessage(address: string): Promise<ReceivedMessage | null> {
  const query = new URLSearchParams({ address });
  const response = await fetch(`http://${LOOPBACK_HOST}:${MAILBOX_PORT}/?${query}`);
  return response.json();
}
