const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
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
      {
        configFile: './test/screens/support/babel.config.cjs',
        caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
      },
    ],
  },
  // React Native's renderer is its largest file by far, and needs no compiling.
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED.join('|')}))`,
    'Renderer/implementations/',
  ],
});

export default {
  projects: [onPlatform('ios'), onPlatform('android')],
  testTimeout: 120_000,
  maxWorkers: 2,
};
