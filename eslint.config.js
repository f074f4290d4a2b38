const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SHIPPED_PATHS = ['./index.ts', './app', './src', './modules'];
const SHIPPED_FILES = ['index.ts', '{app,src,modules}/**/*.{ts,tsx}'];

// A layer may import only from itself and from the layers after it.
const LAYERS = [
  ['./app'],
  ['./src/components', './src/hooks', './src/providers'],
  ['./src/forms', './src/text', './src/pdf'],
  ['./src/store', './src/services'],
  ['./src/calculations', './src/data', './src/utils'],
  ['./src/types', './src/theme.ts'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way: see LAYERS in eslint.config.js.',
}));

const shippedCodeZone = {
  target: SHIPPED_PATHS,
  from: ['./dev', './test', './e2e', './bench', './scripts'],
  message: 'Shipped code must not import development or test code.',
};

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'test-results/', '**/*.generated.*']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // TypeScript already reports what these four rules check.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, shippedCodeZone] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: [...SHIPPED_FILES, '{dev,scripts,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'document', 'window', 'localStorage', 'navigator'],
    },
  },
]);
