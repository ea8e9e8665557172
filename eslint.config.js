const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const testFiles = ['**/*.test.{ts,tsx}'];

/** Imports go one way: screens → components and hooks → services, and dev/ → src/. */
function restrictImports(...directories) {
  const patterns = [
    { regex: '(^|/)(dev|test|server)/', message: 'src/ must not import dev/, test/ or server/.' },
    ...directories.map((directory) => ({
      regex: `^@/${directory}/`,
      message: `This layer must not import ${directory}/.`,
    })),
  ];
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', 'android', 'ios', 'src/services/api/generated.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // Playwright requires a fixture's first parameter to be a destructuring pattern.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...testFiles, 'src/theme/**'],
    plugins: { i18next },
    rules: {
      ...restrictImports(),
      'i18next/no-literal-string': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*|white|black)$/]',
          message: 'Take colors from the theme.',
        },
        {
          selector:
            'JSXAttribute[name.name=/^(label|title|subtitle|description|message|hint|placeholder|aria-label|accessibilityLabel)$/] > Literal[value=/[A-Za-z]/]',
          message: 'Take user-visible strings from i18next.',
        },
      ],
    },
  },
  { files: ['src/{components,hooks}/**'], ignores: testFiles, rules: restrictImports('screens') },
  {
    files: ['src/services/**'],
    ignores: [...testFiles, 'src/services/platform/**'],
    rules: restrictImports('screens', 'components', 'hooks', 'contexts'),
  },
]);
