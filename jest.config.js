// A zone with daylight saving time, so that date rules are not tested in UTC alone.
process.env.TZ = 'Europe/London';

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
  })),
};
