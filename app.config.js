const path = require('node:path');
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const { version } = require('./package.json');

const GREEN = '#003333';
const APP_ID = 'app.porchnote';

/** Paths start from the project being run, so that another entry's config can re-export this one. */
const asset = (projectRoot, name) =>
  path.relative(projectRoot, require.resolve(`./assets/${name}.png`));

/** Android's AsyncStorage stops at 6 MB, which a household's offline copy outgrows. */
const withRoomForTheCache = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '512',
    );
    return gradle;
  });

/** Lets the server's invite and item links open the app. Both systems verify only HTTPS hosts. */
function appLinks(serverUrl) {
  if (!serverUrl?.startsWith('https://')) return {};
  const host = new URL(serverUrl).hostname;
  return {
    ios: { associatedDomains: [`applinks:${host}`] },
    android: {
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: ['/invite/', '/item/'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
        },
      ],
    },
  };
}

const links = appLinks(process.env.EXPO_PUBLIC_SERVER_URL);

module.exports = ({ projectRoot }) => ({
  name: 'Porchnote',
  slug: 'porchnote',
  scheme: 'porchnote',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: asset(projectRoot, 'icon'),
  primaryColor: GREEN,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    ...links.ios,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: asset(projectRoot, 'adaptive-icon'),
      monochromeImage: asset(projectRoot, 'monochrome-icon'),
      backgroundColor: GREEN,
    },
    // A backup would carry a household's notes off the phone, past sign-out and removal.
    allowBackup: false,
    // Without it, Android delivers reminders late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's manifest template requests it, but the app never draws over other apps.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    ...links.android,
  },
  web: { output: 'single', favicon: asset(projectRoot, 'favicon'), lang: 'en', themeColor: GREEN },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-font',
    [
      'expo-image-picker',
      {
        photosPermission: 'Porchnote adds the photos you pick to items, notes and your profile.',
        cameraPermission:
          'Porchnote uses the camera when you take a photo for an item, a note or your profile.',
        microphonePermission: false,
      },
    ],
    // The app is English only, so a right-to-left device locale must not mirror its layout.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: asset(projectRoot, 'notification-icon'), color: GREEN }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: asset(projectRoot, 'splash-icon'), imageWidth: 200, backgroundColor: GREEN },
    ],
    withRoomForTheCache,
  ],
});
