// Imports go one way: screens → hooks → services → database and reports → domain.

const DEVICE_LIBRARIES = [
    '@notifee/*',
    '@op-engineering/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'axios',
    'react-native-biometrics',
    'react-native-blob-util',
    'react-native-get-random-values',
    'react-native-html-to-pdf',
    'react-native-keychain',
    'react-native-maps',
    'react-native-share',
];
const TOOLING = ['**/dev/**', '**/test/**', '**/bench/**', '**/scripts/**'];
const DEVICE = [...DEVICE_LIBRARIES, '**/adapters/**'];
const SCREENS = ['**/screens/**', '**/navigation/**'];
const INTERFACE = [
    ...SCREENS,
    'react',
    'react-native',
    'react-native-*',
    '**/components/**',
    '**/context/**',
    '**/hooks/**',
];
const SERVICES = ['**/services', '**/services/**'];
const DATABASE = ['**/database/**'];

function restrictImports(files, patterns) {
    const paths = [{ name: 'date-fns', message: 'Import by function, such as date-fns/format.' }];
    return {
        files,
        excludedFiles: ['*.test.js'],
        rules: {
            'no-restricted-imports': ['error', { paths, patterns: [...TOOLING, ...patterns] }],
        },
    };
}

module.exports = {
    root: true,
    extends: '@react-native',
    env: { es2022: true },
    ignorePatterns: ['/android/', '/artifacts/', '/ios/'],
    rules: {
        curly: 'error',
        'no-undef': 'error',
        'no-unused-vars': ['error', { ignoreRestSiblings: true }],
        'prefer-const': 'error',
    },
    overrides: [
        restrictImports(['src/**'], DEVICE),
        restrictImports(['src/adapters/**'], [...SCREENS, ...SERVICES]),
        restrictImports(['src/screens/**'], [...DEVICE, ...SERVICES, ...DATABASE]),
        restrictImports(
            ['src/components/**', 'src/hooks/**'],
            [...DEVICE, ...SCREENS, ...SERVICES, ...DATABASE],
        ),
        restrictImports(['src/services/**'], [...DEVICE, ...INTERFACE]),
        restrictImports(
            ['src/database/**', 'src/reports/**'],
            [...DEVICE, ...INTERFACE, ...SERVICES],
        ),
        restrictImports(
            ['src/domain/**'],
            [...DEVICE, ...INTERFACE, ...SERVICES, ...DATABASE, '**/reports/**', '**/i18n/**'],
        ),
        { files: ['dev/**', 'test/e2e/**', 'scripts/**', 'bench/**'], env: { browser: true } },
        { files: ['test/**', '*.test.js'], env: { jest: true, node: true } },
        { files: ['scripts/**', 'bench/**', '*.mjs'], env: { node: true } },
        { files: ['*.mjs'], parserOptions: { ecmaVersion: 'latest', sourceType: 'module' } },
    ],
};
