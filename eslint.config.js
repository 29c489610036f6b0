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
const NO_SCREEN_IMPORTS = {
  regex: '/screens/',
  message: 'Only registries/ and navigation/ import screens; move what is shared to components/.',
};
const NO_RAW_MUTATIONS = {
  regex: '^@tanstack/react-query$',
  importNames: ['useMutation'],
  message: 'Use useAppMutation, which requires the queries to invalidate.',
};
const RAW_SQL_MESSAGE = 'Use TypeORM, or move the SQL to a *.queries.ts file.';
const NO_SQL_IMPORTS = {
  regex: '/database/(query|prepared-query|time-page)$',
  message: RAW_SQL_MESSAGE,
};
const APP_RESTRICTIONS = [
  NO_DEV_IMPORTS,
  NO_DEVICE_IMPORTS,
  NO_NETWORK_IMPORTS,
  NO_RAW_MUTATIONS,
  NO_SCREEN_IMPORTS,
];

/** For a file `depth` directories below `screens/`. */
function restrictOtherFlows(depth) {
  const files = [`apps/mobile/src/screens/${'*/'.repeat(depth)}*.{ts,tsx}`];
  return restrictImports(files, ...APP_RESTRICTIONS, {
    regex: `^(\\.\\./){${depth}}[a-z]`,
    message: 'A flow imports no other flow; move what they share to components/ or hooks/.',
  });
}

function allowInApp(file, restriction) {
  const others = APP_RESTRICTIONS.filter((other) => other !== restriction);
  return restrictImports([`apps/mobile/src/${file}`], ...others);
}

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
  {
    files: ['apps/api/src/features/**/*.ts'],
    ignores: [...TEST_FILES, '**/*.queries.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [NO_DEV_IMPORTS, NO_SQL_IMPORTS] }],
      'no-restricted-syntax': [
        'error',
        { selector: 'CallExpression[callee.property.name="query"]', message: RAW_SQL_MESSAGE },
      ],
    },
  },
  restrictImports(['apps/mobile/src/**'], ...APP_RESTRICTIONS),
  restrictOtherFlows(1),
  restrictOtherFlows(2),
  allowInApp('services/**', NO_NETWORK_IMPORTS),
  allowInApp('{navigation,registries}/**', NO_SCREEN_IMPORTS),
  allowInApp('hooks/useAppMutation.ts', NO_RAW_MUTATIONS),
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
