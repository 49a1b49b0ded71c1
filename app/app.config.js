const GROUND = '#0a0e17';
const PURPLE = '#6200ee';

const faceIDPermission = 'Wingcall uses Face ID to check that it is you approving a sign-in.';
const photosPermission =
  'Wingcall uploads the photos and videos that you choose for your production.';
const cameraPermission = 'Wingcall takes photos and videos for your production.';
const microphonePermission = 'Wingcall records sound with the videos that you film.';

// Libraries and Expo's template ask for these. Android films through the system's own camera app.
const UNUSED_ON_ANDROID = [
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
];

export default {
  name: 'Wingcall',
  slug: 'wingcall',
  version: '1.0.0',
  scheme: 'wingcall',
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  primaryColor: PURPLE,
  ios: {
    bundleIdentifier: 'app.wingcall',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        'Wingcall reaches your company’s server on the venue’s network.',
      NSPhotoLibraryAddUsageDescription:
        'Wingcall saves the photos and videos that you choose to keep.',
    },
  },
  android: {
    package: 'app.wingcall',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    blockedPermissions: UNUSED_ON_ANDROID.map((name) => `android.permission.${name}`),
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: GROUND },
    ],
    ['expo-secure-store', { faceIDPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-notifications', { icon: './assets/notification.png', color: PURPLE }],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission }],
    [
      'expo-audio',
      { microphonePermission, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    'expo-image',
    'expo-video',
    '@react-native-community/datetimepicker',
    './plugins/withLargerStorage.cjs',
  ],
};
