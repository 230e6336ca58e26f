import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**', 'bench/**'];

export default defineConfig(
  globalIgnores(['.tools', 'dist', 'data', 'test-results', 'app/{dist,ios,android,.expo}']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.recommended.map(({ rules = {} }) => ({ rules }))],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // tsc and the bundlers resolve imports, platform twins included.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', '@route-map/*'] }] },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ExpressionStatement > CallExpression[callee.object.name=fc][callee.property.name=assert]',
          message: 'Await fc.assert, or its test passes whatever the property finds.',
        },
      ],
    },
  },
);
