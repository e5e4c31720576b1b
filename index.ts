import { registerApp } from './App';
import { readBuildConfig } from './src/services/device/buildConfig';
import { startCrashReporter } from './src/services/device/crashReporter';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { createIdentityProvider } from './src/services/device/identityProvider';
import { createNotificationServices } from './src/services/device/notificationServices';
import { createAccountApi, PROBE_SETTINGS } from './src/services/firebase/accountApi';
import { connectFirebase } from './src/services/firebase/connection';
import { createFirebaseServices } from './src/services/firebase/firebaseServices';
import { createPhonePersistence } from './src/services/firebase/phonePersistence';

const buildConfig = readBuildConfig();
const { version, linkOrigin, sentryDsn, firebaseOptions } = buildConfig;
const crashReporter = startCrashReporter(sentryDsn);
const connection = connectFirebase({
  options: firebaseOptions,
  persistence: createPhonePersistence(),
});
const probeConnection = connectFirebase({ options: firebaseOptions, ...PROBE_SETTINGS });

registerApp({
  ...createDeviceServices(),
  ...createNotificationServices(),
  ...createFirebaseServices(connection, crashReporter),
  accountApi: createAccountApi(connection, probeConnection),
  identityProvider: createIdentityProvider(buildConfig),
  crashReporter,
  config: { version, linkOrigin },
});
