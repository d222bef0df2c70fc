const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { readdirSync } = require('node:fs');
const path = require('node:path');

/** A directory of src/ may import only from the directories after it. */
const LAYERS = ['routes', 'pages', 'components', 'hooks', 'services', 'api', 'redux', 'domain'];
const FOUNDATIONS = ['theme', 'i18n', 'device'];
const PAGES = readdirSync(path.join(__dirname, 'src/pages'));
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const toSourcePath = (directory) => `./src/${directory}`;

const dependencyZones = [
  { target: ['./src', './index.ts'], from: ['./dev', './e2e'] },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toSourcePath(layer),
    from: LAYERS.slice(0, index + 1).map(toSourcePath),
  })),
  { target: FOUNDATIONS.map(toSourcePath), from: LAYERS.slice(0, -1).map(toSourcePath) },
  { target: './src/components', from: './src/services' },
  ...PAGES.map((page) => ({
    target: `./src/pages/${page}`,
    from: './src/pages',
    except: [`./${page}`],
    message: 'A page never imports another page. Move the shared code to a lower directory.',
  })),
];

const barrelImports = [
  {
    name: 'iconsax-react-nativejs',
    allowTypeImports: true,
    message: 'Import each icon from iconsax-react-nativejs/dist/esm/.',
  },
  { name: 'date-fns', message: 'Import each function from date-fns/<name>.' },
  { name: 'date-fns/locale', message: 'Import each locale from date-fns/locale/<code>.' },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    '**/android',
    '**/ios',
    'server',
    'playwright-report',
    'test-results',
    'src/api/generated',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: barrelImports }],
      // tsc checks these, and the rules take most of the run time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: dependencyZones }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours are defined in src/theme.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native', 'react-i18next'] },
  },
]);
