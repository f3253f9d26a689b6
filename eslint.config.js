const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'playwright.config.ts'];

const DEVELOPMENT_IMPORTS = {
    regex: '^(\\.\\./)+(dev|test|tools|e2e)/',
    message: 'src must not import from dev, test, tools or e2e.',
};
const SCREEN_IMPORTS = {
    regex: '^(\\.\\./)+screens/',
    message: 'Only navigation and App.tsx import screens.',
};
const UI_IMPORTS = {
    regex: '^(\\.\\./)+(components|navigation|providers|theme)/',
    message: 'store, storage and domain must not import UI modules.',
};
const IMPURE_IMPORTS = {
    regex: '^(@?react|@?expo|@reduxjs|i18next)|^(\\.\\./)+(store|storage|services|i18n|api)/',
    message: 'domain is pure TypeScript: it imports no React, Expo, store or service module.',
};

function restrictImports(files, patterns) {
    return {
        files,
        ignores: TEST_FILES,
        rules: { 'no-restricted-imports': ['error', { patterns }] },
    };
}

const MISSING_ON_HERMES = [
    { property: 'toSorted' },
    { object: 'Array', property: 'fromAsync' },
    { object: 'Intl', property: 'RelativeTimeFormat' },
    { object: 'Intl', property: 'ListFormat' },
    { object: 'crypto', property: 'randomUUID' },
].map((member) => ({ ...member, message: 'Hermes does not implement this member.' }));

module.exports = defineConfig([
    globalIgnores(['**/dist/', '**/.expo/', 'server/', 'src/api/', 'android/', 'ios/']),
    expoConfig,
    prettierConfig,
    {
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'no-nested-ternary': 'error',
            'prefer-const': 'error',
            // TypeScript checks imports, and these rules parse every imported package again.
            'import/default': 'off',
            'import/export': 'off',
            'import/named': 'off',
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'import/no-unresolved': 'off',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/consistent-type-imports': [
                'error',
                { fixStyle: 'inline-type-imports' },
            ],
            '@typescript-eslint/no-explicit-any': 'error',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/no-non-null-assertion': 'error',
        },
    },
    // The return type of a style factory would only repeat its keys.
    {
        files: ['**/{styles,*Styles}.ts'],
        rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
    },
    { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
    {
        files: ['src/**'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
            'no-restricted-globals': ['error', 'document', 'localStorage', 'navigator', 'window'],
            'no-restricted-syntax': [
                'error',
                {
                    selector: "Literal[value='web']",
                    message: 'src is the phone app. Browser code belongs in dev.',
                },
            ],
        },
    },
    {
        files: TEST_FILES,
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
                    message:
                        'fast-check returns a promise. Without await, the test checks nothing.',
                },
            ],
        },
    },
    restrictImports(['index.ts', 'src/**'], [DEVELOPMENT_IMPORTS]),
    restrictImports(
        ['src/{components,providers,services,theme,i18n}/**'],
        [DEVELOPMENT_IMPORTS, SCREEN_IMPORTS],
    ),
    restrictImports(['src/{store,storage}/**'], [DEVELOPMENT_IMPORTS, SCREEN_IMPORTS, UI_IMPORTS]),
    restrictImports(
        ['src/domain/**'],
        [DEVELOPMENT_IMPORTS, SCREEN_IMPORTS, UI_IMPORTS, IMPURE_IMPORTS],
    ),
]);
