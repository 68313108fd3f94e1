const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const APP_FILES = ['index.ts', 'src/**/*.{ts,tsx}'];
const SOURCE_FILES = [...APP_FILES, '{server/src,dev,scripts}/**/*.{ts,tsx}', 'bench/**/*.ts'];

/** React Native APIs that need an Activity, which a floating window does not have. */
const ACTIVITY_BOUND_APIS = [
  'Alert',
  'AppState',
  'BackHandler',
  'Dimensions',
  'Keyboard',
  'KeyboardAvoidingView',
  'Linking',
  'Modal',
  'PermissionsAndroid',
  'StatusBar',
  'useWindowDimensions',
];

module.exports = defineConfig([
  { ignores: ['build', 'android', 'ios', 'src/generated', '**/.expo', '**/expo-env.d.ts'] },
  expoConfig,
  {
    // TypeScript and dependency-cruiser already resolve every import.
    rules: {
      'import/namespace': 'off',
      // All Lucide icons share one declaration file, which this rule takes for one module.
      'import/no-duplicates': 'off',
      'no-duplicate-imports': 'error',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: SOURCE_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'server/tsconfig.json', 'tsconfig.tooling.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: APP_FILES,
    rules: {
      'no-restricted-globals': ['error', 'Temporal', 'window', 'document', 'localStorage'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toRelative', 'toHuman'].map((property) => ({
          property,
          message: `${property} depends on an API that Hermes lacks.`,
        })),
      ],
    },
  },
  {
    files: ['src/{tools,features,ui,host,overlay,search}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ACTIVITY_BOUND_APIS,
          message: 'This API needs an Activity. Use useToolHost() or useServices().',
        },
      ],
    },
  },
  {
    // A synchronous require() defers the evaluation of a tool until it is opened.
    files: ['src/tools/*/descriptor.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['test/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: 'fc.assert returns a promise. Await it, or a failing property goes unnoticed.',
        },
      ],
    },
  },
  {
    // A Playwright fixture destructures its first parameter and names its second `use`.
    files: ['e2e/**/*.ts'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
