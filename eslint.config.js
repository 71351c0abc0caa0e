const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const i18next = require('eslint-plugin-i18next');
const importSort = require('eslint-plugin-simple-import-sort');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Lowest first. A layer imports only from its own row and the rows above it. */
const LAYERS = [
  ['Types', 'Constants'],
  ['Domain'],
  ['Database', 'Locales'],
  ['Services'],
  ['Store'],
  ['Contexts', 'Hooks'],
  ['Components'],
  ['Screens'],
  ['Routes'],
];

const DEV_IMPORTS = {
  regex: '^@(Dev|Test)/|^\\.{1,2}/(\\.\\./)*(dev|test)/',
  message: 'Production code must not import dev/ or test/.',
};

const ZOD_IMPORTS = {
  regex: '^zod(?!/v3$)',
  message: 'Import zod/v3: the other entry points bundle every zod locale.',
};

function createLayerConfig(directories, layerIndex) {
  const isViewLayer = layerIndex > LAYERS.findIndex((layer) => layer.includes('Store'));
  const forbidden = [...LAYERS.slice(layerIndex + 1).flat(), ...(isViewLayer ? ['Database'] : [])];
  const layerImports = {
    regex: `^(@|(\\.\\./)+)(${forbidden.join('|')})/`,
    message: `${directories.join(' and ')} must not import this layer; see docs/architecture.md.`,
  };
  return {
    files: directories.map((directory) => `app/${directory}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ZOD_IMPORTS, layerImports] }],
    },
  };
}

module.exports = defineConfig(
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'app/Database/migrations/',
    'app/Types/api.generated.ts',
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',
      // The type checker covers these, and they are slow.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // An `async` method turns a synchronous throw into the rejection that its interface promises.
      '@typescript-eslint/require-await': 'off',
      // Service and store methods do not use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['app/Types/navigation.ts'],
    rules: {
      '@typescript-eslint/no-namespace': 'off',
      '@typescript-eslint/no-empty-object-type': 'off',
    },
  },
  { files: ['dev/index.tsx'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['app/**', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'aria-label',
              'accessibility(Label|Hint)',
              'title',
              'subtitle',
              'label',
              'message',
              'placeholder',
              'detail',
              'overline',
            ],
          },
          callees: { exclude: ['.*'] },
          'object-properties': { include: ['label', 'title', 'message'] },
        },
      ],
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage', 'crypto'],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value="web"]', message: 'Browser support belongs in dev/.' },
        {
          selector:
            'MemberExpression[property.name=/^(toSorted|Segmenter|RelativeTimeFormat|ListFormat)$/]',
          message: 'Hermes does not implement this API.',
        },
      ],
    },
  },
  LAYERS.map(createLayerConfig),
  prettierConfig,
);
