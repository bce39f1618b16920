import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const LAYERS = ['mobile', 'backend', 'simulator', 'cli', 'testing', 'e2e', 'bench'];
const TESTS = ['**/*.test.js', '**/test/**'];

/** Files under `folder` may not import from the named folders. */
const forbid = (folder, names, extra = []) => ({
  files: [`${folder}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { regex: `^\\.\\.?/(.*/)?(${names.join('|')})/`, message: 'Imports point one way.' },
          ...extra,
        ],
      },
    ],
  },
});

const outside = (layer) => LAYERS.filter((other) => other !== layer);
const backendLayer = (name, above, extra) =>
  forbid(`backend/${name}`, [...outside('backend'), ...above], extra);
const appLayer = (name, above) => forbid(`mobile/src/${name}`, [...outside('mobile'), ...above]);
const VIEWS = ['navigation', 'screens', 'components'];

export default defineConfig([
  globalIgnores(['web', '.cache', '**/.expo', 'coverage']),
  js.configs.recommended,
  expo,
  {
    settings: { react: { version: '19' } },
    rules: {
      // With no type checker, these two catch a misspelt import.
      'import/named': 'error',
      'import/no-unresolved': ['error', { ignore: ['^#contract$'] }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      // fast-check and others are meant to be used through their default export.
      'import/no-named-as-default-member': 'off',
    },
  },
  { ignores: ['mobile/src/**'], languageOptions: { globals: globals.node } },
  { files: ['mobile/test/**', 'mobile/**/*.test.js'], languageOptions: { globals: globals.jest } },

  forbid('contract', LAYERS),
  forbid('simulator', outside('simulator')),
  forbid('mobile', outside('mobile')),
  appLayer('screens', ['navigation']),
  appLayer('components', ['navigation', 'screens']),
  appLayer('hooks', VIEWS),
  appLayer('{store,api}', [...VIEWS, 'hooks']),
  appLayer('{services,utils,config}', [...VIEWS, 'hooks', 'store', 'api']),
  forbid('cli', ['mobile', 'testing', 'e2e', 'bench']),
  forbid('backend', outside('backend')),
  backendLayer('routes', ['models', 'mqtt', 'store']),
  backendLayer('services', ['routes', 'middleware']),
  backendLayer('mqtt', ['routes', 'middleware', 'services', 'models', 'store']),
  backendLayer('models', ['routes', 'middleware', 'services', 'mqtt']),
  backendLayer(
    'rules',
    ['routes', 'middleware', 'services', 'mqtt', 'models', 'store'],
    [{ regex: '^node:', message: 'Rules are pure: no I/O and no clock.' }],
  ),
]);
