import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const developmentCode = {
  regex: '(^|/)(dev|test|bench)/',
  message: 'src/ must not import dev/, test/ or bench/.',
};
const httpCode = {
  regex: '/(routes|[a-z-]+-routes|router)\\.js$',
  message: 'Service functions, rules and tables must not import routes.',
};

export default defineConfig(
  globalIgnores(['dist']),
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      'no-restricted-imports': ['error', { patterns: [developmentCode] }],
    },
  },
  {
    files: ['src/modules/**/*.ts'],
    ignores: ['**/*routes.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [developmentCode, httpCode] }],
    },
  },
  {
    files: ['test/**/*.ts'],
    rules: { '@typescript-eslint/no-explicit-any': 'off' },
  },
);
