const GROUND = '#0a0e17';

export default {
  name: 'Wingcall',
  slug: 'wingcall',
  version: '1.0.0',
  scheme: 'wingcall',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  ios: { bundleIdentifier: 'app.wingcall', supportsTablet: true },
  android: { package: 'app.wingcall', allowBackup: false },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    './plugins/withLargerStorage.cjs',
  ],
};
