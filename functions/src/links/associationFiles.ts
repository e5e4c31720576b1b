import { BUNDLE_ID, type LinkSettings } from './linkSettings';

/** Returns apple-app-site-association, which lets the app open `/join/*` as Universal Links. */
export function createAppleAssociation({ appleTeamId }: LinkSettings): object {
  const appIDs = [`${appleTeamId}.${BUNDLE_ID}`];
  return { applinks: { details: [{ appIDs, components: [{ '/': '/join/*' }] }] } };
}

/** Returns assetlinks.json, which verifies the app's Android App Links. */
export function createAssetLinks({ androidCertificateFingerprint }: LinkSettings): object[] {
  const target = {
    namespace: 'android_app',
    package_name: BUNDLE_ID,
    sha256_cert_fingerprints: [androidCertificateFingerprint],
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}
