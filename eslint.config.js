import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.spec.ts', '**/test/**', '**/__tests__/**', 'e2e/**'];

const NATIVE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  'react-native-blob-util',
  'react-native-config',
  'react-native-geolocation-service',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-maps',
  'react-native-share',
  'react-native-skeleton-placeholder',
  'react-native-webview',
];

function restrictImports(files, ignores, forbiddenWorkspaces, extraPatterns = []) {
  const direction = {
    regex: `(^@duru/|^(\\.\\./)+)(${forbiddenWorkspaces.join('|')})(/|$)`,
    message: 'Imports run one way: dev → mobile | backend → core.',
  };
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns: [direction, ...extraPatterns] }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/generated',
    '**/.cache',
    '**/test-results',
    'mobile/android',
    'mobile/ios',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    languageOptions: { globals: globals.node },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{core,backend,mobile}/src/**'],
    rules: { 'no-console': ['error', { allow: ['warn', 'error'] }] },
  },
  {
    files: ['mobile/*.js', 'mobile/__tests__/**', 'dev/phone/*.cjs'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(
    ['core/**'],
    [],
    ['backend', 'mobile', 'dev'],
    [{ regex: '^(node:|react|@nestjs/|pg$)', message: 'core/ is pure: no I/O and no framework.' }],
  ),
  restrictImports(['backend/**'], [], ['mobile', 'dev']),
  restrictImports(['mobile/src/platform/**'], [], ['backend', 'dev']),
  restrictImports(
    ['mobile/**'],
    ['mobile/src/platform/**'],
    ['backend', 'dev'],
    [{ group: NATIVE_LIBRARIES, message: 'Only mobile/src/platform/ imports native libraries.' }],
  ),
);
