import { defineSecret, defineString } from 'firebase-functions/params';

import type { EmailServices } from './accountFunctions';
import { createSmtpMailer } from './mailer';

/** Declares the email parameters, so only the production entry may call it. */
export function createProductionEmailServices(): EmailServices {
  const smtpUrl = defineSecret('SMTP_URL');
  const emailCodeKey = defineSecret('EMAIL_CODE_KEY');
  const senderAddress = defineString('EMAIL_SENDER_ADDRESS');
  return {
    mailer: createSmtpMailer(() => ({
      url: smtpUrl.value(),
      senderAddress: senderAddress.value(),
    })),
    getEmailCodeKey: () => emailCodeKey.value(),
    emailSecrets: [smtpUrl, emailCodeKey],
  };
}
