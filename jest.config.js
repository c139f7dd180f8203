// UTC hides date bugs. Worker processes inherit the zone; assigning it inside a test has no effect.
process.env.TZ ??= 'America/Los_Angeles';

const ES_MODULE_PACKAGES = 'd3-.*|internmap|lucide-react-native';

function createTransformOptions(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  };
}

/** `*.test.tsx` files need React Native and run once per platform. */
function createPlatformProject(platform) {
  return {
    ...createTransformOptions(platform),
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['./test/setup.ts', './test/setup-native.ts'],
  };
}

module.exports = {
  // The first screen test of a file transforms the whole app when the cache is cold.
  testTimeout: 120_000,
  // A worker that has loaded React Native many times can take over the default 500 ms to exit.
  workerGracefulExitTimeout: 10_000,
  projects: [
    {
      ...createTransformOptions('ios'),
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['./test/setup.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
