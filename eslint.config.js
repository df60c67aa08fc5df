import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];

/** What Node and browsers have and Hermes, the phones' engine, lacks in whole or in part. */
const NOT_ON_PHONES = {
  globals: ['window', 'document', 'localStorage', 'crypto', 'Buffer', 'Intl', 'Iterator'],
  members: [
    ...['toSorted', 'toReversed', 'toSpliced', 'groupBy', 'fromAsync', 'withResolvers'],
    ...['isWellFormed', 'toWellFormed', 'symmetricDifference', 'isSubsetOf', 'isSupersetOf'],
  ],
  message: 'Phones lack this. Code for browsers alone goes in a .web.ts file.',
};

const ONE_VARIABLE_A_LINE = {
  selector:
    'VariableDeclarator[id.type="ArrayPattern"][init.type="ArrayExpression"]:not(:has(> ArrayExpression > SpreadElement))',
  message: 'Declare one variable a line.',
};

const BARE_NORMALIZE = {
  selector: 'CallExpression[callee.property.name="normalize"][arguments.0.value=/^NF/]',
  message: 'Use `normalized` from rules/text/text: this takes quadratic time on a pile of marks.',
};

export default ts.config(
  { ignores: ['**/dist/', '**/.expo/', '.cache/', '.data*/', 'test-results/'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      'one-var': ['error', 'never'],
      'no-restricted-syntax': ['error', ONE_VARIABLE_A_LINE],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['{apps,packages}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-console': 'error',
      'no-restricted-syntax': ['error', ONE_VARIABLE_A_LINE, BARE_NORMALIZE],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/{screens,navigation,lib}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        ONE_VARIABLE_A_LINE,
        BARE_NORMALIZE,
        ...[
          'JSXAttribute[name.name="icon"] TemplateLiteral',
          'JSXOpeningElement[name.name="Icon"] > JSXAttribute[name.name="name"] TemplateLiteral',
          'Property[key.name="icon"] TemplateLiteral',
          'TSAsExpression > TSTypeReference[typeName.name="IconName"]',
        ].map((selector) => ({
          selector,
          message: 'Write an icon’s name out in full, or the web build leaves it out of its font.',
        })),
      ],
    },
  },
  {
    files: ['{apps/mobile,packages/core}/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}', 'apps/mobile/lib/{loading/*,theme/web-fonts.ts}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NOT_ON_PHONES.globals.map((name) => ({ name, message: NOT_ON_PHONES.message })),
      ],
      'no-restricted-properties': [
        'error',
        ...NOT_ON_PHONES.members.map((property) => ({ property, message: NOT_ON_PHONES.message })),
      ],
    },
  },
  {
    // The compiler does not read tests, so nothing else finds a name that one forgot to import.
    files: TESTS,
    languageOptions: { globals: { ...globals.jest, BodyInit: 'readonly' } },
    rules: { 'no-undef': 'error' },
  },
  {
    files: ['apps/mobile/**/*.js', 'e2e/**', 'bench/**', 'scripts/**'],
    languageOptions: { globals: { ...globals.browser, ...globals.jest } },
  },
);
