const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

module.exports = defineConfig([
  { ignores: ['**/*.generated.*', '**/dist/', '**/.expo/', 'e2e/output/', 'server/'] },
  expoConfig,
  { rules: { 'no-nested-ternary': 'error', eqeqeq: 'error' } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['mobile/index.ts', 'mobile/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['**/dev/**', '@pricehop/dev'], message: 'mobile/ must not import dev/.' },
          ],
        },
      ],
    },
  },
]);
