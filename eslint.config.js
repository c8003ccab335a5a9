const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Each list runs from the outermost layer inwards. A layer may import only those after it. */
const LAYERS = [
  [['app'], ['src/components'], ['src/hooks'], ['src/store', 'src/auth', 'src/lib'], ['src/ports']],
  [['app', 'src/components', 'src/hooks', 'src/store', 'src/auth'], ['src/ui'], ['src/theme']],
  [['backend/src/routes'], ['backend/src/services'], ['backend/src/repos'], ['backend/src/db']],
  [['dev', 'test', 'bench'], ['index.ts', 'app', 'src', 'backend/src'], ['core']],
  [['app', 'src'], ['backend/src']],
  [['backend/src'], ['app', 'src']],
];

const zones = LAYERS.flatMap((layers) =>
  layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1).flat() })),
);

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/.data/', 'test-results/', 'playwright-report/']),
  expo,
  {
    // The compiler checks these, and checks them many times faster.
    rules: {
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', 'test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal[value=" "]',
          message:
            'A string outside <Text> is an error in React Native, though browsers render it.',
        },
      ],
    },
  },
]);
