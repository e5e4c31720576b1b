import type { App } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { getMessaging } from 'firebase-admin/messaging';
import { defineBoolean, defineSecret, defineString } from 'firebase-functions/params';

import { BUNDLE_ID } from '../links/linkSettings';
import { createApnsTransport, type ApnsSettings } from './apnsTransport';
import { createFcmTransport } from './fcmTransport';
import type { NotifierDependencies } from './notificationFunctions';
import { createNotifier } from './notifier';

/** Declares the APNs parameters, so only the production entry may call it. */
export function createProductionNotifier(app: App): NotifierDependencies {
  const privateKey = defineSecret('APNS_PRIVATE_KEY');
  const keyId = defineString('APNS_KEY_ID');
  const teamId = defineString('APPLE_TEAM_ID');
  const isProduction = defineBoolean('APNS_IS_PRODUCTION', {
    default: true,
    description: 'False only for a project that serves development builds, which use the sandbox',
  });

  function getApnsSettings(): ApnsSettings {
    // node-apn treats a string that is not PEM as a file path, and would log it in the error.
    const key = Buffer.from(privateKey.value());
    return {
      bundleId: BUNDLE_ID,
      providerOptions: {
        token: { key, keyId: keyId.value(), teamId: teamId.value() },
        production: isProduction.value(),
      },
    };
  }

  return {
    notifier: createNotifier(getFirestore(app), {
      android: createFcmTransport(getMessaging(app)),
      ios: createApnsTransport(getApnsSettings, Date.now),
    }),
    notifierSecrets: [privateKey],
  };
}
