const NEED_COMPILING =
  'react-native|@react-native|expo|@expo|@react-navigation|@gorhom|standard-navigation';

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['**/*.test.ts?(x)'],
  testEnvironment: '<rootDir>/tests/support/environment.js',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  moduleNameMapper: {
    // Any asset can stand in for the tiles, since no map is drawn.
    '\\.pmtiles$': '<rootDir>/Assets/Images/icon.png',
    // As Metro does: the worklets in their compiled builds capture whole modules.
    '^(react-native-draggable-flatlist|@gorhom/bottom-sheet)$': '$1/src',
  },
  transform: { '\\.[jt]sx?$': ['<rootDir>/tests/support/transformer.js', { platform }] },
  transformIgnorePatterns: [`/node_modules/(?!${NEED_COMPILING})`],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  maxWorkers: 2,
  // The first test of a run also compiles React Native.
  testTimeout: 240_000,
};
