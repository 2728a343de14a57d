const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SOURCE_DIRECTORY = path.join(__dirname, 'mobile/src');
/** Each layer imports only from the layers after it. */
const LAYERS = ['bootstrap', 'pages', 'widgets', 'features', 'entities', 'shared'];
const SLICED_LAYERS = ['pages', 'widgets', 'features', 'entities'];

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: ['adapters', ...LAYERS.slice(0, index)],
  message: 'Layers import downward only, and only an entry point imports adapters.',
}));

const sliceZones = SLICED_LAYERS.flatMap((layer) =>
  readdirSync(path.join(SOURCE_DIRECTORY, layer)).map((slice) => ({
    target: `${layer}/${slice}`,
    from: layer,
    except: [`./${slice}`],
    message: 'Slices of one layer do not import each other.',
  })),
);

const developmentZone = {
  target: '..',
  from: '../../dev',
  message: 'Production code does not import from dev/.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/target',
    '**/.expo',
    '**/generated',
    '.cache',
    'mobile/android',
    'mobile/ios',
  ]),
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@(fakes)?/',
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The type checker covers these, and they parse every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'mobile/tests/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: SOURCE_DIRECTORY, zones: [...layerZones, ...sliceZones, developmentZone] },
      ],
    },
  },
]);
