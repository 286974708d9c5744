// Far from both UTC and Madrid, so that a date that passes through either shows.
process.env.TZ = 'Pacific/Auckland';

/** @param {'ios' | 'android'} platform */
const project = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFiles: ['<rootDir>/testing/nativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The source, as Metro takes it: the built copy has no worklets.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native.*|expo|@expo|standard-navigation|@shopify|@gorhom))',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // A cold run spends most of its first test compiling React Native.
  testTimeout: 400_000,
};
