import { defineString } from 'firebase-functions/params';

/** The iOS bundle id and the Android package name, as in app.config.ts. */
export const BUNDLE_ID = 'app.eitherway';

export interface LinkSettings {
  appleTeamId: string;
  /** The numeric id in the app's App Store URL. */
  appStoreId: string;
  /** The SHA-256 fingerprint of the Android app signing certificate. */
  androidCertificateFingerprint: string;
  supportAddress: string;
}

export interface LinkDependencies {
  getLinkSettings: () => LinkSettings;
}

/** Declares the link parameters, so only the production entry may call it. */
export function createProductionLinkDependencies(): LinkDependencies {
  const appleTeamId = defineString('APPLE_TEAM_ID');
  const appStoreId = defineString('APP_STORE_ID');
  const fingerprint = defineString('ANDROID_CERTIFICATE_SHA256');
  const supportAddress = defineString('SUPPORT_EMAIL_ADDRESS');
  return {
    getLinkSettings: () => ({
      appleTeamId: appleTeamId.value(),
      appStoreId: appStoreId.value(),
      androidCertificateFingerprint: fingerprint.value(),
      supportAddress: supportAddress.value(),
    }),
  };
}
