// The Chromium flows. They drive a build of the preview.
module.exports = {
    rootDir: '../..',
    globalSetup: '<rootDir>/test/e2e/support/globalSetup.js',
    globalTeardown: '<rootDir>/test/e2e/support/globalTeardown.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setupTests.js'],
    testMatch: ['<rootDir>/test/e2e/**/*.test.js'],
    testTimeout: 180_000,
    maxWorkers: 2,
};
