const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DEV_AND_TEST = {
  regex: '^(@dev/|@test/|(\\.\\./)+(dev|test)/)',
  message: 'src/ receives stand-ins as arguments from an entry point.',
};
const PACKAGE_ROOTS = {
  regex: '^(lucide-react-native|date-fns|date-fns-tz|zod|@expo-google-fonts/inter)$',
  allowTypeImports: true,
  message: 'Import a subpath: Metro bundles every module that a package root re-exports.',
};
const PARENT_DIRECTORIES = {
  regex: '^\\.\\./\\.\\./',
  message: 'Use the @/ alias, so that the layer rules apply to this import.',
};
const UI_LIBRARIES = {
  regex: '^(react|expo|@expo|@react|heroui|uniwind|@tanstack)',
  message: 'This layer also runs in Node and in the background task.',
};
const VENDOR_CLIENT = {
  regex: '(^@/services/health|^\\.)/google/',
  message: 'Depend on HealthSource. Only entry points name the vendor.',
};
const SQL = {
  regex: '^(drizzle-orm|@/db/schema)',
  allowTypeImports: true,
  message: 'SQL belongs in a repository under src/db.',
};
const OTHER_FEATURES = {
  regex: '^@/screens/',
  message: 'Move code that features share to components/, hooks/ or lib/.',
};

const allowOnlyLayers = (...layers) => ({
  regex: `^@/(?!(${layers.join('|')})/)`,
  message: `This layer may import only: ${layers.join(', ')}.`,
});

const restrictImports = (files, patterns) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [DEV_AND_TEST, PACKAGE_ROOTS, PARENT_DIRECTORIES, ...patterns] },
    ],
  },
});

const HERMES_MESSAGE = 'Not available in every supported Hermes version.';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'android/', 'ios/', 'src/uniwind-types.d.ts'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/internal-regex': '^@(dev|test)?/' },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/sample/**/*.ts'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'Buffer', 'document', 'localStorage', 'window'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Promise', property: 'withResolvers', message: HERMES_MESSAGE },
        { object: 'AbortSignal', message: HERMES_MESSAGE },
        { property: 'throwIfAborted', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
      ],
    },
  },
  restrictImports(['src/**/*.{ts,tsx}'], [VENDOR_CLIENT, SQL, OTHER_FEATURES]),
  restrictImports(['src/App.tsx', 'src/navigation/**/*.tsx'], [VENDOR_CLIENT, SQL]),
  restrictImports(['src/domain/**/*.ts'], [UI_LIBRARIES, SQL, allowOnlyLayers('domain')]),
  restrictImports(['src/db/**/*.ts'], [UI_LIBRARIES, allowOnlyLayers('domain', 'db')]),
  restrictImports(
    ['src/services/**/*.ts'],
    [UI_LIBRARIES, VENDOR_CLIENT, SQL, allowOnlyLayers('domain', 'db', 'services')],
  ),
  restrictImports(
    ['src/services/device/**/*.ts'],
    [VENDOR_CLIENT, SQL, allowOnlyLayers('domain', 'db', 'services')],
  ),
]);
