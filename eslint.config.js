import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];
const EXPO_FILES = ['{apps/mobile,dev/browser,dev/phone}/**/*.{ts,tsx}'];

const NO_DEV_IMPORTS = {
  regex: '(^|/)(dev|test)/|^@plotling/dev-',
  message: 'Shipped code must not import from dev/ or test/.',
};
const NO_DEVICE_IMPORTS = {
  regex: '/device/',
  message: 'Only entry points import device services; use the ones that <App> was given.',
};
const NO_NETWORK_IMPORTS = { regex: '^axios$', message: 'Network calls belong in services/.' };

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.local/', 'test-results/', 'dev/browser/public/']),
  js.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: EXPO_FILES,
    extends: [expo],
    // tsc already checks imports, and these rules parse all of React Native to do it again.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: ['{apps/api,packages}/**/*.ts'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    // Sample and pixel code indexes within computed bounds, where a fallback value would hide a bug.
    files: ['apps/api/src/adapters/{music,video}/**/*.ts', 'bench/reels/video-quality.ts'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },

  restrictImports(['{apps,packages}/**/*.{ts,tsx}'], NO_DEV_IMPORTS),
  restrictImports(['apps/mobile/src/**'], NO_DEV_IMPORTS, NO_DEVICE_IMPORTS, NO_NETWORK_IMPORTS),
  restrictImports(['apps/mobile/src/services/**'], NO_DEV_IMPORTS, NO_DEVICE_IMPORTS),
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'accessibilityHint',
              'accessibilityLabel',
              'aria-label',
              'label',
              'message',
              'placeholder',
              'title',
            ],
          },
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value="web"]', message: 'Browser variants belong in dev/browser.' },
        { selector: 'Identifier[name="__DEV__"]', message: 'Development code belongs in dev/.' },
      ],
    },
  },
);
