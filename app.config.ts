import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

import widgetPluginOptions from './src/widget/pluginOptions.json';

// Extends app.json, which holds the values that dev/app.config.ts shares.

const BUNDLE_ID = 'app.eitherway';
const ICON_BACKGROUND_COLOR = '#1A1D42';

/** AsyncStorage holds 6 MB by default on Android, which 1,000 tasks with long notes exceed. */
const STORAGE_LIMIT_MB = 50;

/** Permissions that Expo's template or a library declares for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  // From WorkManager. The widget expedites work only on Android 12 and later, without a service.
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badge counts, from the ShortcutBadger dependency of expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function readVariable(name: string): string {
  const value = process.env[name]?.trim();
  if (!value) throw new Error(`Environment variable ${name} is not set; see .env.example`);
  return value;
}

function readLinkOrigin(): URL {
  const value = readVariable('LINK_ORIGIN');
  if (!/^https:\/\/[a-z0-9.-]+\/?$/i.test(value)) {
    throw new Error(`LINK_ORIGIN must be an https origin with no port or path; received ${value}`);
  }
  return new URL(value);
}

function withStorageLimit(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    );
    return gradleConfig;
  });
}

export default function createAppConfig({ config }: { config: ExpoConfig }): ExpoConfig {
  const linkOrigin = readLinkOrigin();

  return withStorageLimit({
    ...config,
    platforms: ['ios', 'android'],
    icon: './assets/icon.png',
    ios: {
      ...config.ios,
      bundleIdentifier: BUNDLE_ID,
      associatedDomains: [`applinks:${linkOrigin.host}`],
      config: { usesNonExemptEncryption: false },
    },
    android: {
      ...config.android,
      package: BUNDLE_ID,
      googleServicesFile: readVariable('GOOGLE_SERVICES_FILE'),
      // A backup would copy the refresh token off the phone, and a restore would replay a stale queue.
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: linkOrigin.host, pathPrefix: '/join/' }],
        },
      ],
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: '#F1F4FF',
          dark: { image: './assets/splash-icon.png', backgroundColor: '#090B17' },
        },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: '#4F46E5' }],
      ['expo-navigation-bar', { enforceContrast: false }],
      ['react-native-android-widget', widgetPluginOptions],
      'expo-localization',
      'expo-web-browser',
      [
        '@sentry/react-native/expo',
        { organization: readVariable('SENTRY_ORG'), project: readVariable('SENTRY_PROJECT') },
      ],
    ],
    // Parsed at launch by src/services/device/buildConfig.ts.
    extra: {
      firebaseOptions: {
        apiKey: readVariable('FIREBASE_API_KEY'),
        projectId: readVariable('FIREBASE_PROJECT_ID'),
        appId: readVariable('FIREBASE_APP_ID'),
      },
      sentryDsn: readVariable('SENTRY_DSN'),
      linkOrigin: linkOrigin.origin,
      googleWebClientId: readVariable('GOOGLE_WEB_CLIENT_ID'),
      appleServicesId: readVariable('APPLE_SERVICES_ID'),
    },
  });
}
