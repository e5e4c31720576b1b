import { registerApp } from './App';
import { readBuildConfig } from './src/services/device/buildConfig';
import { startCrashReporter } from './src/services/device/crashReporter';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { createNotificationServices } from './src/services/device/notificationServices';
import { connectFirebase } from './src/services/firebase/connection';
import { createFirebaseServices } from './src/services/firebase/firebaseServices';
import { createPhonePersistence } from './src/services/firebase/phonePersistence';

const { version, linkOrigin, sentryDsn, firebaseOptions } = readBuildConfig();
const crashReporter = startCrashReporter(sentryDsn);
const connection = connectFirebase({
  options: firebaseOptions,
  persistence: createPhonePersistence(),
});

registerApp({
  ...createDeviceServices(),
  ...createNotificationServices(),
  ...createFirebaseServices(connection, crashReporter),
  crashReporter,
  config: { version, linkOrigin },
});
