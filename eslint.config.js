import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Imports point one way: apps, then imaging and copywriter, then models and contract. */
function mayNotImport(folder, group) {
  const message = 'Imports point one way; see docs/architecture.md.';
  return {
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores: tests,
    // In these patterns a bare # would start a comment.
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: group.map((name) => name.replace('#', '\\#')), message }] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/expo-env.d.ts', 'data/', 'out/']),
  {
    files: ['apps/mobile/**'],
    extends: [expo],
    // The type checker and the bundler both resolve every import, platform twins included.
    rules: { 'import/no-unresolved': 'off' },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  { ignores: ['apps/mobile/**'], extends: [typescript.configs.recommended] },
  // A Jest mock factory cannot use imports.
  { files: tests, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  mayNotImport('apps/mobile', ['#imaging', '#copywriter', '#models']),
  mayNotImport('packages/imaging', ['#copywriter']),
  mayNotImport('packages/copywriter', ['#imaging']),
  mayNotImport('packages/models', ['#imaging', '#copywriter']),
  mayNotImport('packages/contract', ['#imaging', '#copywriter', '#models', 'node:*']),
  {
    files: ['packages/imaging/src/{cutout,intake,pixels}/**/*.ts'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: '#contract',
          allowTypeImports: true,
          message: 'Use #contract/plain: building the schemas slows the start of `cutout`.',
        },
      ],
    },
  },
);
