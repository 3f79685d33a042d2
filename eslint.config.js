const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const HERMES_MESSAGE = 'Hermes does not implement this on every platform, although Node and Chromium do.';

// Each directory may not import from the directories listed for it.
const RESTRICTED_IMPORTS = {
  'src/components/base': ['src/components/global', 'src/components/features', 'src/screens', 'src/services/api'],
  'src/components/global': ['src/components/features', 'src/screens'],
  'src/components/features': ['src/screens'],
  'src/hooks': ['src/screens', 'src/components/features'],
  'src/services': ['src/screens', 'src/components', 'src/hooks'],
  'src/formatting': ['src/screens', 'src/components', 'src/hooks'],
  src: ['dev', 'e2e', 'test'],
};

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'dev/public', 'src/services/api/generated', 'playwright-report']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'no-nested-ternary': 'error',
      // TypeScript already reports these, and the rules parse every imported package to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['**/*.config.js', 'scripts/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...Object.entries(RESTRICTED_IMPORTS).map(([target, from]) => ({ target, from })),
            { target: 'index.ts', from: 'dev' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'supportedValuesOf'].map(
          (property) => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
        ),
        ...['formatToParts', 'formatRange', 'toSorted'].map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay|compactDisplay)$/]', message: HERMES_MESSAGE },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'src/ has no browser branch. Add a DeviceServices member and a stand-in in dev/.',
        },
      ],
    },
  },
  {
    // Playwright passes each fixture a callback named `use`, which is not React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
