const reactNative = require('@react-native/eslint-config/flat');
const stylistic = require('@stylistic/eslint-plugin');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');
const hermesRules = require('./dev/hermesRules');

/** The layers that use neither React nor localised strings. */
const coreLayers = [
    'alarms', 'commands', 'instruments', 'history', 'race', 'calculations', 'live', 'sources',
    'protocols', 'channels',
];

/** Imports in src/ run down this list, never up. */
const layers = [
    'App.tsx', 'background', 'screens', 'components', 'hooks', 'runtime', 'store', ...coreLayers,
    'services', 'localisation', 'assets', 'utility',
].map((name) => `./src/${name}`);

const tests = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = [
    { ignores: ['android/', 'build/', 'test-results/'] },
    // The project has no Flow code, and the Flow plugin does not run on ESLint 9.
    ...reactNative.filter((config) => !config.plugins?.['ft-flow']),
    {
        plugins: { '@stylistic': stylistic, 'import-x': importX },
        settings: {
            'import-x/extensions': ['.ts', '.tsx'],
            'import-x/resolver-next': [createTypeScriptImportResolver()],
        },
        rules: {
            '@stylistic/comma-dangle': ['error', 'always-multiline'],
            '@stylistic/indent': ['error', 4, { SwitchCase: 1 }],
            '@stylistic/max-len': ['error', { code: 140, ignoreStrings: true, ignoreTemplateLiterals: true }],
            '@stylistic/quotes': ['error', 'single', { avoidEscape: true }],
            '@stylistic/semi': 'error',
            'import-x/no-cycle': ['error', { ignoreExternal: true }],
            'no-bitwise': 'off',
            'react/react-in-jsx-scope': 'off',
        },
    },
    {
        files: ['{src,native,dev}/**/*.{ts,tsx}'],
        ignores: tests,
        rules: {
            '@typescript-eslint/ban-ts-comment': 'error',
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-explicit-any': 'error',
            'import-x/no-restricted-paths': ['error', {
                zones: [
                    { target: './src', from: ['./native', './dev', './test'] },
                    { target: './native', from: ['./dev', './test'] },
                    ...layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) })),
                ],
            }],
        },
    },
    { files: ['{src,native}/**/*.{ts,tsx}', 'index.js'], ignores: tests, rules: hermesRules },
    {
        files: coreLayers.map((name) => `src/${name}/**`),
        rules: {
            'no-restricted-imports': ['error', {
                patterns: [{ group: ['react', 'react-*', '@/localisation'], message: 'This layer is plain TypeScript.' }],
            }],
        },
    },
    { files: tests, languageOptions: { globals: { jest: 'readonly', beforeEach: 'readonly', afterEach: 'readonly' } } },
];
