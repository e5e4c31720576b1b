import { Alert, Platform } from 'react-native';

import { SIGN_IN_METHOD_LABELS } from '../src/domain/account/account';
import type { IdentityProvider } from '../src/services/account';
import { createFakeCredential, TEST_LOGINS } from './testLogins';

/** Resolves to the address of the identity to use, or to null for Cancel. */
function promptForAddress(title: string): Promise<string | null> {
  if (Platform.OS === 'web') {
    return Promise.resolve(window.prompt(`${title}. Enter any address.`, TEST_LOGINS[0].email));
  }
  return new Promise((resolve) => {
    Alert.alert(title, 'Choose a test login.', [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve(null) },
      ...TEST_LOGINS.map(({ displayName, email }) => ({
        text: displayName,
        onPress: () => resolve(email),
      })),
    ]);
  });
}

/** Stands in for Apple's and Google's sign-in pages with a system dialog. */
export const fakeIdentityProvider: IdentityProvider = {
  async requestCredential(provider) {
    const address = await promptForAddress(`Fake ${SIGN_IN_METHOD_LABELS[provider]} sign-in`);
    return address ? createFakeCredential(provider, address.trim().toLowerCase()) : null;
  },
  revokeAppleToken() {
    console.log('Fake Apple token revoked');
    return Promise.resolve();
  },
};
