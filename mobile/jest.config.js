// A zone with an offset and daylight saving time exposes date errors that UTC hides.
process.env.TZ = 'Europe/Oslo';

const sharedOptions = {
  // React Native's export condition selects axios's browser build, which cannot send from Node.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  setupFiles: ['<rootDir>/test/support/mockLibraries.ts'],
};

function createAppProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    globalSetup: '<rootDir>/test/support/globalSetup.ts',
    globalTeardown: '<rootDir>/test/support/globalTeardown.ts',
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpAppTests.ts'],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    { ...sharedOptions, displayName: 'unit', preset: 'jest-expo/ios', roots: ['<rootDir>/src'] },
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
