import type { EmailServices } from '../functions/src/account/accountFunctions';
import { createSmtpMailer } from '../functions/src/account/mailer';
import { LOOPBACK_HOST, SMTP_PORT } from './endpoints';

/** The real mailer, pointed at smtpSink.ts. */
export const devEmailServices: EmailServices = {
  mailer: createSmtpMailer(() => ({
    url: `smtp://${LOOPBACK_HOST}:${SMTP_PORT}`,
    senderAddress: 'codes@eitherway.invalid',
  })),
  getEmailCodeKey: () => 'development-key',
  emailSecrets: [],
};
