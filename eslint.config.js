const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** Directories of `src/`, highest first. A module imports only from its own layer or a lower one. */
const LAYERS = [
  'app',
  'features',
  'components',
  'widgets',
  'platform',
  'theme',
  'actions',
  'storage',
  'receiver',
  'demo',
  'protocol',
  'domain',
];
const FIRST_PLAIN_NODE_LAYER_INDEX = LAYERS.indexOf('actions');
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const ICON_INDEX_PATH = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import from lucide-react-native/icons/<name>; the package index adds 2 MB.',
};
const REACT_PATTERN = {
  regex: '^(react|expo|@expo|lucide)',
  message: 'actions/ and the layers below it run in plain Node.',
};

function createLayerConfig(layer, layerIndex) {
  const patterns = layerIndex >= FIRST_PLAIN_NODE_LAYER_INDEX ? [REACT_PATTERN] : [];
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: [ICON_INDEX_PATH], patterns }],
    },
  };
}

const restrictedZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
    message: 'Imports point down the layer list in docs/architecture.md.',
  })),
  {
    target: ['./src/!(platform)/**', './src/*.tsx', './dev'],
    from: './src/platform',
    message: 'Only index.ts imports platform adapters.',
  },
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test', './scripts'],
    message: 'Release code does not import dev/, test/ or scripts/.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'coverage/', '**/expo-env.d.ts'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['createStyles'] },
      ],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: restrictedZones }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
      ],
    },
  },
  ...LAYERS.map(createLayerConfig),
]);
