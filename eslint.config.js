import { readFileSync } from 'node:fs';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import globals from 'globals';

// Lowest first. A layer may import only from the layers before it.
const APP_LAYERS = [['constants'], ['services', 'utils'], ['components', 'hooks'], ['views'], ['navigation']];

/** Returns one layer for each entry of the `features` array. Importing the module would load the whole server. */
function readServerLayers() {
  const source = readFileSync(new URL('server/src/features.js', import.meta.url), 'utf8');
  const [, featureList] = source.split('export const features =');
  return featureList.match(/\w+/g).map((featureName) => [featureName]);
}

/** Returns `no-restricted-paths` zones that forbid each of `layers` to import from a later one. */
function createLayerZones(rootDirectory, layers) {
  const resolveDirectories = (directories) => directories.map((directory) => `${rootDirectory}/${directory}`);
  return layers.slice(0, -1).map((layer, index) => ({
    target: resolveDirectories(layer),
    from: resolveDirectories(layers.slice(index + 1).flat()),
    message: 'A layer may import only from lower layers: see docs/architecture.md.',
  }));
}

const RESTRICTED_ZONES = [
  {
    target: ['app', 'common', 'server'],
    from: ['dev', 'test', 'bench'],
    message: 'Production code must not depend on dev/, test/ or bench/.',
  },
  { target: ['common', 'server'], from: 'app', message: 'Share code through common/.' },
  { target: ['common', 'app'], from: 'server', message: 'Share code through common/.' },
  ...createLayerZones('app', APP_LAYERS),
  ...createLayerZones('server/src', readServerLayers()),
];

// Expo's config declares every browser global, which would hide a missing import of Text, Image or Keyboard.
const BROWSER_ONLY_GLOBALS = Object.keys(globals.browser).filter(
  (name) => !(name in globals.node) || ['crypto', 'localStorage', 'navigator', 'sessionStorage'].includes(name),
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
      'import/no-restricted-paths': ['error', { zones: RESTRICTED_ZONES }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Inject stand-ins from an entry point in dev/.' },
        ...BROWSER_ONLY_GLOBALS.map((name) => ({
          name,
          message: 'This browser global is missing or incomplete on a phone.',
        })),
      ],
    },
  },
  // This rule is for code that Metro bundles.
  { files: ['bench/**', 'dev/server/**', 'server/**', 'test/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  { files: ['**/__tests__/**', 'test/app/**'], languageOptions: { globals: globals.jest } },
];
