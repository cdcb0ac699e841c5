const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

/** A layer imports only the layers after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'core', 'domain', 'constants'];

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const TOOLING_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|tools|bench|e2e)/',
  message: 'Release source must not import development or test code.',
};

const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@react-|axios)',
  message: 'Domain modules are pure: no React and no I/O.',
};

function createLayerConfig(layer, index) {
  const patterns = [TOOLING_IMPORTS];
  if (index > 0) {
    patterns.push({
      regex: `^(@/|(\\.\\./)+)(${LAYERS.slice(0, index).join('|')})/`,
      message: `Imports point one way: ${LAYERS.join(' → ')}.`,
    });
  }
  if (layer === 'domain') patterns.push(FRAMEWORK_IMPORTS);
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'android', 'ios', 'src/constants/generated']),
  { ignores: ['server/**'], extends: [expoConfig] },
  {
    ignores: ['server/**'],
    // tsc resolves imports; these rules would parse every dependency again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      eqeqeq: ['error', 'smart'],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**', 'server/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS] }],
    },
  },
  ...LAYERS.map(createLayerConfig),
]);
