const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { configs: typescriptConfigs } = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Lets `layer` import only itself and `allowedLayers` from src/. */
function restrictLayer(layer, allowedLayers, message) {
  const except = [...new Set([layer, ...allowedLayers])];
  return { target: `src/${layer}`, from: 'src', except, message };
}

// The user interface passes a Database to services but imports no SQL.
const SHARED_LAYERS = [
  'components',
  'hooks',
  'services',
  'formatting',
  'platform',
  'domain',
  'database/database.ts',
];

const IMPORT_ZONES = [
  restrictLayer('domain', [], 'Domain rules are pure. Pass the value in as a parameter.'),
  restrictLayer('database', ['domain'], 'Move logic above SQL to services/.'),
  restrictLayer('formatting', ['domain'], 'Pass the value to format as a parameter.'),
  restrictLayer('platform', ['database', 'domain'], 'Move app logic to services/.'),
  restrictLayer('services', ['database', 'platform', 'domain'], 'Return a plain record instead.'),
  restrictLayer('hooks', SHARED_LAYERS, 'Call a function in services/.'),
  restrictLayer('components', SHARED_LAYERS, 'Call a function in services/.'),
  ...readdirSync('src/features').map((feature) =>
    restrictLayer(
      `features/${feature}`,
      SHARED_LAYERS,
      'Call a function in services/, or move shared code to components/ or hooks/.',
    ),
  ),
  restrictLayer('app', ['features', 'components'], 'A route re-exports one screen of features/.'),
  {
    target: ['src/*', 'src/!(platform)/**'],
    from: 'src/platform/phone',
    message: 'Only index.tsx imports phone implementations. Call useDependencies().',
  },
  {
    target: ['src', 'index.tsx'],
    from: ['dev', 'test', 'scripts'],
    message: 'Phone code imports no tooling. Hand a stand-in in from dev/index.tsx.',
  },
];

const MISSING_IN_HERMES = 'Hermes lacks this API on at least one platform.';
const NO_NETWORK = 'The app uses no network.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = ['downloadFileAsync', 'createDownloadTask', 'upload', 'createUploadTask'];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage'];

const RESTRICTED_IMPORTS = [
  { name: 'expo/fetch', message: NO_NETWORK },
  { name: 'expo-file-system', importNames: ['DownloadTask', 'UploadTask'], message: NO_NETWORK },
  { name: 'expo-file-system/legacy', message: `${NO_NETWORK} Import expo-file-system.` },
  { name: 'date-fns', message: 'Metro bundles the whole index. Import date-fns/<function>.' },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Metro bundles the whole index. Import lucide-react-native/icons/<name>.',
  },
];

const FRAMEWORK_IMPORTS = {
  regex: '^@?(react|expo)\\b',
  message: 'This layer runs without React and Expo. Take an interface of platform/ as a parameter.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'coverage']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'no-nested-ternary': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    name: 'source',
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // react-native-svg deprecates `x` and `y` as transforms; on shapes they are coordinates.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    name: 'phone code',
    files: ['src/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        {
          checkGlobalObject: true,
          globalObjects: ['global'],
          globals: [
            ...NETWORK_GLOBALS.map((name) => ({ name, message: NO_NETWORK })),
            ...BROWSER_GLOBALS.map((name) => ({ name, message: 'Browser code belongs in dev/.' })),
            { name: 'Temporal', message: `${MISSING_IN_HERMES} Use domain/local-date-time.` },
          ],
        },
      ],
      'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }],
      'no-restricted-properties': [
        'error',
        ...NETWORK_METHODS.map((property) => ({ property, message: NO_NETWORK })),
        { property: 'toSorted', message: `${MISSING_IN_HERMES} Use [...array].sort().` },
        { property: 'localeCompare', message: 'Hermes creates a collator per call. Use < and >.' },
        { property: 'formatRange', message: MISSING_IN_HERMES },
        { property: 'formatToParts', message: MISSING_IN_HERMES },
        { object: 'Intl', property: 'PluralRules', message: MISSING_IN_HERMES },
        { object: 'Intl', property: 'RelativeTimeFormat', message: MISSING_IN_HERMES },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: MISSING_IN_HERMES },
        {
          selector: 'Property[key.name="hour12"]',
          message: 'Android can print "24:30". Use hourCycle.',
        },
      ],
    },
  },
  {
    name: 'framework-free layers',
    files: ['src/{domain,database,formatting,services}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: RESTRICTED_IMPORTS, patterns: [FRAMEWORK_IMPORTS] },
      ],
    },
  },
]);
