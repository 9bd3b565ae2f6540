import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const TEST_FILES = ['*/test/**', 'e2e/**'];

/** Imports run one way: dev → app, server → domain. `src/` never imports an adapter. */
const forbiddenImports = [
  { target: './domain/src', from: ['./server', './app', './dev'] },
  { target: ['./server/src', './server/adapters', './server/*.ts'], from: ['./app', './dev'] },
  { target: ['./app/src', './app/adapters', './app/*.ts'], from: ['./server', './dev'] },
  { target: './server/src', from: ['./server/adapters', './server/test'] },
  { target: './app/src', from: ['./app/adapters', './app/test'] },
  { target: './app/src/ui', from: './app/src/features' },
  { target: './app/src/data', from: ['./app/src/features', './app/src/ui'] },
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.data',
    'test-results',
    '**/*.generated.ts',
    '**/expo-env.d.ts',
  ]),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'app/tsconfig.json' } },
      'import/ignore': ['node_modules'],
      'import/internal-regex': '^@(scheduling)?/',
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones: forbiddenImports }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // TypeScript already checks these, much faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'max-params': ['error', 4],
      'no-console': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign({}, ...typescript.configs.strictTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // Kysely's expression builder and the ports are closures that are meant to be destructured.
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // An annotation that names a domain type documents the value even where it could be inferred.
      '@typescript-eslint/no-unnecessary-type-annotations': 'off',
      // These walk every member of Kysely's and React Native's types, which takes minutes.
      '@typescript-eslint/no-generated-empty-object-type': 'off',
      '@typescript-eslint/no-unsafe-class-instance-assignment': 'off',
      '@typescript-eslint/no-unsafe-enum-assignment': 'off',
      '@typescript-eslint/no-unsafe-never': 'off',
    },
  },
  {
    files: ['domain/src/**', 'server/src/**', 'app/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name=/^Date(Time)?$/][property.name='now']",
          message: 'Take the time from the clock port.',
        },
      ],
    },
  },
  // The search's loops index arrays that it sized itself, and a check per access would slow them.
  {
    files: ['domain/src/auto-fill/search/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  // Metro inlines environment variables only in the app.
  { ignores: ['app/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  // Playwright reads a fixture's dependencies from its destructured first parameter.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['dev/**', 'bench/**', 'scripts/**'], rules: { 'no-console': 'off' } },
);
