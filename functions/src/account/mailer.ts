import { createTransport } from 'nodemailer';
import { z } from 'zod';

import { SECOND_MS } from '../../../src/domain/dates/time';

export interface EmailContent {
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendEmail(recipient: string, content: EmailContent): Promise<void>;
}

export interface SmtpSettings {
  /** Such as `smtps://user:password@host`. */
  url: string;
  senderAddress: string;
}

/** Nodemailer's defaults are minutes, and the app's call times out after 30 s. */
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;
const TIMEOUT_OPTION_NAMES = ['connectionTimeout', 'greetingTimeout', 'socketTimeout'];

const smtpErrorSchema = z.object({ code: z.string(), responseCode: z.number().optional() });

/** Nodemailer takes the options of a URL transport from the URL's query. */
function addTimeouts(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  for (const name of TIMEOUT_OPTION_NAMES) url.searchParams.set(name, String(SMTP_TIMEOUT_MS));
  return url.toString();
}

/** Calls `getSettings` for each message, because a secret has no value at module load. */
export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async sendEmail(recipient, content) {
      const { url, senderAddress } = getSettings();
      try {
        await createTransport(addTimeouts(url)).sendMail({
          ...content,
          from: { name: 'Eitherway', address: senderAddress },
          to: { name: '', address: recipient },
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
      } catch (error) {
        // The message of `error` can quote the recipient or the SMTP password.
        const cause = JSON.stringify(smtpErrorSchema.safeParse(error).data);
        throw new Error(`SMTP delivery failed with ${cause}`);
      }
    },
  };
}
