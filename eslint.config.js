const reactNative = require('@react-native/eslint-config/flat');
const { importX, createNodeResolver } = require('eslint-plugin-import-x');

// From the top down: a layer may import only those after it.
const layers = [
  'app',
  'navigation',
  'screens',
  'features',
  'store',
  'api',
  'components',
  'media',
  'audio',
  'device',
  'config',
  'theme',
  'utils',
].map(layer => `mobile/src/${layer}`);

const zones = [
  ...layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1),
  })),
  {
    target: layers.filter(layer => !layer.endsWith('device')),
    from: 'mobile/src/device/native',
  },
  { target: ['mobile', 'backend', 'domain'], from: ['dev', 'test'] },
  { target: ['backend', 'domain'], from: 'mobile' },
  { target: ['mobile', 'domain'], from: 'backend' },
];

// Metro does not tree-shake, and each of these adds over half a megabyte.
const heavyImports = [
  { name: 'zod', message: 'Import zod/v3.' },
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/<name>.',
    allowTypeImports: true,
  },
];

const tests = ['**/*.test.*', '**/test/**'];

module.exports = [
  {
    ignores: [
      '**/dist/',
      '**/.cache/',
      '.data/',
      'test-results/',
      'mobile/{android,ios}/',
    ],
  },
  ...reactNative,
  {
    rules: {
      // These Flow rules crash ESLint 9, and there is no Flow here.
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] }),
      ],
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/order': [
        'error',
        { groups: [['builtin', 'external', 'internal'], 'parent', 'sibling'] },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
      'no-restricted-imports': ['error', { paths: heavyImports }],
    },
  },
  {
    files: ['mobile/src/**/*.{ts,tsx}'],
    ignores: ['mobile/src/api/**', ...tests],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: heavyImports,
          patterns: [
            { regex: '^firebase/', message: 'Only api/ talks to Firebase.' },
          ],
        },
      ],
    },
  },
];
