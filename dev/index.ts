import Constants from 'expo-constants';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { registerApp } from '../App';
import appJson from '../app.json';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { createAccountApi, PROBE_SETTINGS } from '../src/services/firebase/accountApi';
import { createFirebaseServices } from '../src/services/firebase/firebaseServices';
import { createPhonePersistence } from '../src/services/firebase/phonePersistence';
import { connectEmulators } from './connectEmulators';
import { getLinkOrigin, LOOPBACK_HOST } from './endpoints';
import { fakeIdentityProvider } from './fakeIdentityProvider';
import { loggingCrashReporter } from './loggingCrashReporter';
import { browserServices } from './preview/browserServices';
import {
  registerWidgetConfigurationPreview,
  WIDGET_CONFIGURATION_PATH,
} from './preview/widgetConfigurationPreview';
import { createDevNotificationServices } from './push/devNotificationServices';

const isBrowser = Platform.OS === 'web';
// The emulators run on Metro's machine. Only a phone has a hostUri; the preview is on that machine.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;

const connection = connectEmulators({
  host,
  persistence: isBrowser ? browserLocalPersistence : createPhonePersistence(),
});

const isWidgetPreview = isBrowser && location.pathname === WIDGET_CONFIGURATION_PATH;
const registerRoot = isWidgetPreview ? registerWidgetConfigurationPreview : registerApp;

registerRoot({
  ...createDeviceServices(),
  ...(isBrowser ? browserServices : {}),
  ...createDevNotificationServices(host),
  ...createFirebaseServices(connection, loggingCrashReporter),
  accountApi: createAccountApi(connection, connectEmulators({ host, ...PROBE_SETTINGS })),
  identityProvider: fakeIdentityProvider,
  crashReporter: loggingCrashReporter,
  config: { version: appJson.expo.version, linkOrigin: getLinkOrigin(host) },
});
