import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import globals from 'globals';

/** No file in `target` may import from `from`. */
const barred = (target, from, message) => ({ target, from, message });

// Lowest first. Each may import from those before it.
const APP_LAYERS = [['constants'], ['services', 'utils'], ['components', 'hooks'], ['views'], ['navigation']];

const oneWay = (root, layers) =>
  layers.slice(0, -1).map((folders, index) =>
    barred(
      folders.map((folder) => `${root}/${folder}`),
      layers.slice(index + 1).flatMap((later) => later.map((folder) => `${root}/${folder}`)),
      'Imports run one way: see docs/architecture.md.',
    ),
  );

export default [
  { ignores: ['**/dist', '**/.expo', '**/android', '**/ios', 'test-results'] },
  js.configs.recommended,
  ...expo,
  prettier,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['app/**', 'common/**', 'server/**'],
    ignores: ['**/__tests__/**', '*/test/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            barred(['app', 'common', 'server'], ['dev', 'test', 'bench'], 'What ships must work without this.'),
            barred(['common', 'server'], 'app', 'Share code through common/.'),
            barred(['common', 'app'], 'server', 'Share code through common/.'),
            ...oneWay('app', APP_LAYERS),
          ],
        },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'An entry point hands stand-ins in.' }],
    },
  },
  // This rule is for code that Metro bundles.
  { files: ['bench/**', 'dev/server/**', 'server/**', 'test/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  { files: ['**/__tests__/**', 'test/app/**'], languageOptions: { globals: globals.jest } },
];
