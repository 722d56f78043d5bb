const reactNativeConfig = require('@react-native/eslint-config/flat');

/** Layers of src/, from the top. A layer imports values only from the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'api',
  'printing',
  'adapters',
  'domain',
  'utils',
];

const COMMON_PATTERNS = [
  { regex: '(^|/)(dev|tests|bench)/', message: 'src/ must not import development code.' },
  { regex: '/adapters/native', message: 'Only index.js imports the native adapters.' },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the root adds 1.9 MB to the bundle.',
  },
  {
    regex: '/theme$',
    importNames: ['palettes'],
    message: 'Use useColors or createStyleHook, which follow the appearance.',
  },
  {
    regex: '^react$',
    importNames: ['startTransition', 'useDeferredValue', 'useTransition'],
    message: 'FlashList throws when its data changes in a deferred render. See VirtualList.',
  },
];

function forbidLayers(layers) {
  return layers.map(layer => ({
    regex: `^(\\.\\./)+${layer}/`,
    allowTypeImports: true,
    message: `This layer must not import values from ${layer}/.`,
  }));
}

function forbidPackages(regex) {
  return [{ regex, message: 'This layer must not depend on this package.' }];
}

function getLayersAbove(layer) {
  return LAYERS.slice(0, LAYERS.indexOf(layer));
}

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [...COMMON_PATTERNS, ...patterns] },
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  };
}

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'test-results/', 'playwright-report/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Printer status bytes and hashes are bit fields.
      'no-bitwise': 'off',
    },
  },
  { files: ['tests/support/setup.js'], languageOptions: { globals: { jest: 'readonly' } } },
  restrictImports('src', []),
  ...LAYERS.map(layer => restrictImports(`src/${layer}`, forbidLayers(getLayersAbove(layer)))),
  restrictImports('src/components/ui', [
    ...forbidLayers(['navigation', 'screens', 'store', 'api']),
    ...forbidPackages('redux'),
  ]),
  {
    files: ['src/hooks/ui/useTheme.ts'],
    rules: { '@typescript-eslint/no-restricted-imports': 'off' },
  },
  restrictImports('src/store/slices', forbidLayers([...getLayersAbove('store'), 'thunks'])),
  restrictImports('src/domain', [
    ...forbidLayers(getLayersAbove('domain')),
    ...forbidPackages('react|redux|axios'),
  ]),
];
