const SHIPPED_AS_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  'gifted-charts-core',
  '@reduxjs',
  'react-redux',
  'immer',
];

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${SHIPPED_AS_MODULES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    // Tests speak real HTTP, through Node's adapter.
    '^axios$': '<rootDir>/../node_modules/axios/dist/node/axios.cjs',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 };
