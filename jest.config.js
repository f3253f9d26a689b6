const { availableParallelism } = require('node:os');

const ESM_PACKAGES = [
    'flatqueue',
    'flatbush',
    'cheap-ruler',
    'd3-[a-z]+',
    'internmap',
    'quick-lru',
    'get-port',
    'fast-check',
    'pure-rand',
];
const REACT_NATIVE_PACKAGES = [
    '(jest-)?react-native[^/]*',
    '@react-native[^/]*',
    '@react-navigation',
    'expo[^/]*',
    '@expo[^/]*',
    '@gorhom',
    '@shopify',
    '@reduxjs',
    'immer',
    'react-redux',
    'standard-navigation',
];

function excludeFromTransformExcept(packageNames) {
    return [`/node_modules/(?!(${packageNames.join('|')})/)`];
}

/** Components, phone services and the whole app run once for each platform. */
function createPhoneProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        roots: ['<rootDir>/src', '<rootDir>/test'],
        testMatch: ['**/*.test.tsx', '**/src/services/**/*.test.ts'],
        resolver: 'react-native-reanimated/jest/resolver',
        setupFiles: [
            'react-native-gesture-handler/jestSetup',
            '<rootDir>/test/setup/nativeModules.ts',
        ],
        setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsole.ts'],
        transform: { '\\.mjs$': '@swc/jest' },
        transformIgnorePatterns: excludeFromTransformExcept([
            ...ESM_PACKAGES,
            ...REACT_NATIVE_PACKAGES,
        ]),
    };
}

module.exports = {
    testTimeout: 120_000,
    // A phone-preset worker grows to over 1 GB, and then needs more than the default 500 ms to exit.
    maxWorkers: Math.min(4, availableParallelism()),
    workerGracefulExitTimeout: 10_000,
    workerIdleMemoryLimit: '2GB',
    projects: [
        {
            displayName: 'node',
            // Looking up a global through Jest's sandbox makes numeric code many times slower.
            sandboxInjectedGlobals: ['Math'],
            roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/tools', '<rootDir>/dev'],
            testMatch: ['**/*.test.ts'],
            testPathIgnorePatterns: ['<rootDir>/src/services/'],
            transform: { '\\.(ts|m?js)$': '@swc/jest' },
            transformIgnorePatterns: excludeFromTransformExcept(ESM_PACKAGES),
        },
        createPhoneProject('ios'),
        createPhoneProject('android'),
    ],
};
