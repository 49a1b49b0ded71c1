const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
];

const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/screens'],
  testMatch: ['**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: [
    '<rootDir>/test/screens/support/setup.js',
    '<rootDir>/test/screens/support/setupFiles.js',
    '<rootDir>/test/screens/support/setupAccount.js',
  ],
  transform: {
    '\\.(m?js|jsx|tsx?)$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')}))`],
});

export default {
  projects: [onPlatform('ios'), onPlatform('android')],
  testTimeout: 120_000,
  maxWorkers: 2,
};
