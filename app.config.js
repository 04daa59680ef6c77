import { CHANNELS } from './domain/notifications/links.js';
import manifest from './package.json' with { type: 'json' };
import { withBackgroundLaunch } from './plugins/withBackgroundLaunch.js';
import { withConnectionLimits } from './plugins/withConnectionLimits.js';
import { withLargerStorage } from './plugins/withLargerStorage.js';
import { withoutDocumentBackups } from './plugins/withoutDocumentBackups.js';
import english from './src/i18n/locales/en/permissions.json' with { type: 'json' };
import { schemes } from './src/themes/tokens.js';

const { env } = process;
const { header, gold } = schemes.light.colors;
const appId = env.APP_ID || 'com.brightshift.app';

const SETTINGS = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'COMPANY_NAME',
  'COMPANY_TIME_ZONE',
  'COMPANY_CURRENCY',
  'SENTRY_DSN',
];

const reasons = english.ios;

// The stores want a higher number with every upload: 2.1.3 is 2001003.
const build = manifest.version.split('.').reduce((sum, part) => sum * 1000 + parseInt(part), 0);

const withOwnPlugins = (config) =>
  withLargerStorage(withConnectionLimits(withoutDocumentBackups(withBackgroundLaunch(config))));

export default () =>
  withOwnPlugins({
    name: 'Brightshift',
    slug: 'brightshift',
    scheme: 'brightshift',
    version: manifest.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    experiments: { reactCompiler: true },
    primaryColor: header,
    icon: './assets/icon.png',
    locales: { es: './src/i18n/locales/es/permissions.json' },
    extra: Object.fromEntries(SETTINGS.map((name) => [name, env[name]])),
    ios: {
      bundleIdentifier: appId,
      buildNumber: String(build),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      // For "Save Image" in the share sheet.
      infoPlist: { NSPhotoLibraryAddUsageDescription: reasons.NSPhotoLibraryAddUsageDescription },
    },
    android: {
      package: appId,
      versionCode: build,
      // A restored backup would bring back an old outbox and send it again.
      allowBackup: false,
      googleServicesFile: env.GOOGLE_SERVICES_FILE || undefined,
      adaptiveIcon: {
        foregroundImage: './assets/mark.png',
        monochromeImage: './assets/mark.png',
        backgroundColor: header,
      },
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
      [
        'expo-splash-screen',
        { image: './assets/mark.png', imageWidth: 240, backgroundColor: header },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: reasons.NSCameraUsageDescription,
          photosPermission: reasons.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: reasons.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // Never asked, but the library links CoreMotion, and Apple rejects that with no reason.
          motionUsagePermission: reasons.NSMotionUsageDescription,
        },
      ],
      ['expo-local-authentication', { faceIDPermission: reasons.NSFaceIDUsageDescription }],
      [
        'expo-notifications',
        { icon: './assets/notification.png', color: gold, defaultChannel: CHANNELS.usual },
      ],
      ['expo-localization', { supportedLocales: ['en', 'es'] }],
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      'expo-background-task',
      'expo-secure-store',
      ...(env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native'] : []),
    ],
  });
