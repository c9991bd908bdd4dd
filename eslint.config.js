const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'server',
    'playwright-report',
    'dev/public/vendor',
    'src/api/schema.ts',
  ]),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // tsc checks both, and these two rules parse every imported package again.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: ':not(TSModuleBlock) > TSInterfaceDeclaration',
          message:
            'Declare a type alias. An interface is only for augmenting a module or a global.',
        },
      ],
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['src/{components,ui}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/method-signature-style': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', '**/*.{spec,scenes}.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand a stand-in in from dev/index.tsx instead.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^\\.\\./', message: 'Import from another directory through "@/".' }],
        },
      ],
    },
  },
]);
