import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];

const NO_DEV_TOOLS = {
  regex: '(^|/)(dev|testing)/',
  message: 'Nothing that ships imports a dev folder.',
};

function notWorkspaces(names, options) {
  return {
    regex: `^(@triplicate/|(\\.\\./)+)(${names.join('|')})/`,
    message: 'Workspaces share code through domain only.',
    ...options,
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: [...TESTS, 'mobile/dev/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [NO_DEV_TOOLS, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/migrations', '**/.expo', '.data', 'mobile/ios', 'mobile/android']),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { react: { version: '19' } },
    // TypeScript checks imports, and far faster.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'named',
        'namespace',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.strict.at(-1).rules,
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      curly: ['error', 'multi-line'],
      'no-nested-ternary': 'error',
      // Playwright's fixtures take one even when they need nothing.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  { files: ['mobile/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{domain,mobile}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }],
    },
  },
  restrictImports(
    ['domain/**/*.ts'],
    [
      notWorkspaces(['server', 'office', 'mobile']),
      { regex: '^(node:|react)', message: 'domain has no I/O and no React.' },
    ],
  ),
  restrictImports(['server/**/*.ts'], [notWorkspaces(['office', 'mobile'])]),
  restrictImports(
    ['office/**/*.{ts,tsx}'],
    [notWorkspaces(['mobile']), notWorkspaces(['server'], { allowTypeImports: true })],
  ),
  restrictImports(['mobile/**/*.{ts,tsx}'], [notWorkspaces(['server', 'office'])]),
);
