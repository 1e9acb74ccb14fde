import { readdirSync } from 'node:fs';
import path from 'node:path';

import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const ROOT_DIRECTORY = import.meta.dirname;

const TEST_FILES = [
  '**/*.{test,spec}.{ts,tsx}',
  'server/test/**',
  'packages/core/test/**',
  'e2e/**',
];
const SOURCE_FILES = ['src/**/*.{ts,tsx}', 'packages/core/src/**/*.ts', 'server/src/**/*.ts'];

/** The layers of src/, highest first. A layer imports only from itself and from lower layers. */
const LAYERS = [
  ['App.tsx'],
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['api'],
  ['services', 'theme', 'lib'],
];
const ROUTE_TYPE_IMPORTERS = ['screens', 'components', 'hooks'];

/** Packages that need their native half, and so cannot load in the browser preview. */
const NATIVE_ONLY_PACKAGES = [
  '@maplibre/maplibre-react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  'react-native-config',
  'react-native-keychain',
  'react-native-modal-datetime-picker',
];

const layerZones = LAYERS.flatMap((layer, layerIndex) => {
  const higherNames = LAYERS.slice(0, layerIndex).flat();
  return layer.flatMap((name) =>
    higherNames.map((higherName) => ({
      target: `src/${name}`,
      from: `src/${higherName}`,
      except:
        higherName === 'navigation' && ROUTE_TYPE_IMPORTERS.includes(name) ? ['types.ts'] : [],
      message: `src/${name} must not import from the higher layer src/${higherName}.`,
    })),
  );
});

const screenAreaZones = readdirSync(path.join(ROOT_DIRECTORY, 'src'), { recursive: true })
  .filter((entry) => path.dirname(entry) === 'screens')
  .map((entry) => ({
    target: path.join('src', entry),
    from: 'src/screens',
    except: [path.basename(entry)],
    message: 'Move code that two screen areas share to src/components, src/hooks or src/lib.',
  }));

const boundaryZones = [
  {
    target: ['src', 'index.js', 'server/src', 'packages'],
    from: ['dev', 'e2e', 'scripts', 'server/dev', 'server/test'],
    message: 'Production code must not import development tooling.',
  },
  {
    target: [...LAYERS.flat().map((name) => `src/${name}`), 'dev'],
    from: 'src/native',
    message: 'Only index.js imports src/native. Call useServices() instead.',
  },
  {
    target: 'src/native',
    from: 'src',
    except: ['native', ...LAYERS.at(-1)],
    message: 'src/native imports only from src/services, src/theme and src/lib.',
  },
  {
    target: 'src/navigation/types.ts',
    from: 'src',
    message: 'src/navigation/types.ts must not import from src/.',
  },
  {
    target: ['server/src', 'packages'],
    from: 'src',
    message: 'Move code that is shared with the app to @hallway/core.',
  },
  {
    target: ['src', 'packages'],
    from: 'server',
    message: 'Move code that is shared with the server to @hallway/core.',
  },
];

export default defineConfig(
  globalIgnores([
    'android/',
    'ios/',
    'vendor/',
    'playwright-report/',
    'test-results/',
    '**/coverage/',
    '**/dist/',
    '**/dist-dev/',
    '**/*.generated.ts',
  ]),
  js.configs.recommended,
  {
    linterOptions: { noInlineConfig: true },
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.strict],
  },
  {
    // Type information is the slow part of linting, so only production code uses it.
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: ROOT_DIRECTORY } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      // A NestJS module is an empty class with a decorator.
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['index.js', '{src,dev}/**/*.{ts,tsx}'],
    ignores: ['src/native/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: NATIVE_ONLY_PACKAGES,
              message: 'Only src/native imports native-only packages. Call useServices() instead.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['index.js', ...SOURCE_FILES, 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })],
    },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: ROOT_DIRECTORY, zones: [...layerZones, ...screenAreaZones, ...boundaryZones] },
      ],
    },
  },
  {
    files: ['index.js'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    // Immer reducers remove a record with `delete draft[id]`.
    files: ['src/store/**'],
    rules: { '@typescript-eslint/no-dynamic-delete': 'off' },
  },
  {
    // RTK Query declares an endpoint without an argument or a result as `void`.
    files: ['src/api/**'],
    rules: { '@typescript-eslint/no-invalid-void-type': 'off' },
  },
  {
    // Playwright requires a fixture's first parameter to be an object pattern.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    // React Navigation's root param list is declared by merging into a global namespace.
    files: ['src/navigation/types.ts'],
    rules: {
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
    },
  },
  {
    // DTO classes only carry decorators and have no methods, so plain objects can stand for them.
    files: ['server/src/**'],
    rules: {
      '@typescript-eslint/no-misused-spread': 'off',
      '@typescript-eslint/no-unsafe-class-instance-assignment': 'off',
    },
  },
);
