import plugins from 'expo/config-plugins.js';
import { CHANNELS } from './domain/notifications/links.js';
import manifest from './package.json' with { type: 'json' };
import { schemes } from './src/themes/tokens.js';

const { env } = process;
const { header, gold } = schemes.light.colors;
const appId = env.APP_ID || 'com.brightshift.app';

const SETTINGS = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'COMPANY_NAME',
  'COMPANY_CURRENCY',
  'SENTRY_DSN',
];

// Headroom for a long outbox. The app still fits Android's usual 6 MB.
const withLargerStorage = (config) =>
  plugins.withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = gradle.modResults.filter((property) => property.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '32' }] };
  });

export default () =>
  withLargerStorage({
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
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    },
    android: {
      package: appId,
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
          cameraPermission:
            'Brightshift uses the camera for photos of jobs, tickets and documents.',
          photosPermission:
            'Brightshift attaches the pictures that you choose to a job or a ticket.',
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Brightshift records where you are once, when you start a job.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-local-authentication',
        { faceIDPermission: 'Brightshift uses Face ID to unlock the app.' },
      ],
      [
        'expo-notifications',
        { icon: './assets/notification.png', color: gold, defaultChannel: CHANNELS.usual },
      ],
      ['expo-localization', { supportedLocales: ['en', 'es'] }],
      'expo-secure-store',
      ...(env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native'] : []),
    ],
  });
