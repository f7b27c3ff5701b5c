// Tests state times of day, so they must not depend on the machine's time zone.
process.env.TZ = 'UTC';

const platforms = ['ios', 'android'];

module.exports = {
  // The first test of a file also loads the app, which takes several seconds on a cold cache.
  testTimeout: 60_000,
  // Each file that renders the app leaves a few hundred megabytes in its worker.
  workerIdleMemoryLimit: '800MB',
  projects: platforms.map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      // Metro bundles the source, whose callbacks Babel turns into worklets.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['<rootDir>/test/setup/hermesIntl.ts', '<rootDir>/test/setup/nativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsole.ts'],
  })),
};
