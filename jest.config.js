const REACT_NATIVE_PACKAGES = [
    '(jest-)?react-native(-.*)?',
    '@react-native(-.*)?',
    '@react-navigation',
    '@shopify/flash-list',
    'exceljs/node_modules/uuid',
    'standard-navigation',
    'uuid',
];

// Local dates are tested where the users are. Workers inherit the zone from this process.
process.env.TZ = 'Europe/Istanbul';

module.exports = {
    preset: '@react-native/jest-preset',
    setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/support/setupNativeMocks.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupTests.js'],
    testMatch: ['<rootDir>/{src,test}/**/*.test.js'],
    testPathIgnorePatterns: ['<rootDir>/test/e2e/'],
    testTimeout: 60_000,
    transformIgnorePatterns: [`node_modules/(?!(${REACT_NATIVE_PACKAGES.join('|')})/)`],
};
