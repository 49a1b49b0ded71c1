import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import imports from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const folders = (...names) => `(^|/)(${names.join('|')})(/|$)`;
const NEVER_SHIPPED = {
  regex: `^(\\.\\./)+(dev|test|bench)/|^@wingcall/dev`,
  message: 'A release holds nothing from dev/, test/ or bench/.',
};
const NOT_THE_SERVER = {
  regex: folders('backend'),
  message: 'The app and the server share only rules/.',
};

const VIEWS =
  'JSXFragment:not(JSXElement *), JSXElement[openingElement.name.name=/^(View|Stack|Card|Screen|Page|Scroll|Sheet|Touch)$/]';
const LOOSE_TEXT = {
  selector: `:matches(${VIEWS}) > :matches(JSXText[value=/\\S|^ +$/], [expression.type=/Literal/])`,
  message: 'A phone shows text only inside <Text>.',
};

const mayNotImport = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [NEVER_SHIPPED, ...patterns] }] },
});

/** A layer of the app, and the layers that it must not reach. */
const layer = (names, above, ...patterns) =>
  mayNotImport(
    names.map((name) => `app/src/${name}/**`),
    NOT_THE_SERVER,
    {
      regex: `^(\\.\\./)+(${above.join('|')})/`,
      message: `${names.join(' and ')} may not import this layer.`,
    },
    {
      regex: '^lucide-react-native$',
      message: 'Import icons one by one: the whole set is 2.4 MB.',
    },
    ...patterns
  );

const UI = ['components', 'screens', 'navigation'];
const REACT = ['contexts', 'hooks', ...UI];

export default defineConfig([
  globalIgnores(['**/dist/', '**/dist-phones/', '**/.expo/', 'test-results/']),
  js.configs.recommended,
  imports.flatConfigs.recommended,
  { files: ['{app,dev/app,test/screens}/**'], extends: [expo] },
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-unused-expressions': ['error', { allowShortCircuit: true }],
      'no-extend-native': 'error',
      'no-extra-bind': 'error',
      'no-var': 'error',
      'unicode-bom': 'error',
      'prefer-const': 'error',
      eqeqeq: ['error', 'smart'],
      'import/first': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // These publish only an export map, which the plugin's resolver cannot read.
      'import/no-unresolved': ['error', { ignore: ['^(pdfkit|fontkit|music-metadata|eslint/)'] }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/namespace': 'off',
    },
  },
  {
    files: ['{backend,dev,test,bench}/**', 'app/{scripts,plugins}/**', '*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    // Parts of these run in the page.
    files: ['{bench,test/browser}/**', 'test/support/chromium.js'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['rules/**'], languageOptions: { globals: globals['shared-node-browser'] } },
  { files: ['test/screens/**'], languageOptions: { globals: globals.jest } },
  // Nothing imports a test, so none can be part of a circle.
  { files: ['**/*.{test,spec}.js'], rules: { 'import/no-cycle': 'off' } },

  mayNotImport(['rules/**'], {
    regex: `^(node:|react|expo)|${folders('app', 'backend')}`,
    message: 'Rules are pure: no React and no I/O.',
  }),
  {
    files: ['rules/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Rules take the time as an argument.' },
      ],
    },
  },
  mayNotImport(['backend/**'], {
    regex: `^(\\.\\./)+app/|^@wingcall/app`,
    message: 'The app and the server share only rules/.',
  }),
  mayNotImport(['backend/src/{sync,models,http,realtime,services}/**'], {
    regex: `^(\\.\\./)+(app|features)/|^@wingcall/app`,
    message: 'Plumbing knows no feature, and nothing of the app.',
  }),
  mayNotImport(['app/**'], NOT_THE_SERVER),
  { files: ['app/**'], rules: { 'no-restricted-syntax': ['error', LOOSE_TEXT] } },
  layer(['constants', 'utils'], ['services', 'stores', ...REACT]),
  layer(['services'], ['stores', ...REACT]),
  layer(['stores'], ['services', ...REACT], {
    regex: '^(react|expo)',
    message: 'Stores get services as arguments.',
  }),
  layer(['contexts', 'hooks'], UI),
  layer(['components'], ['services', 'stores', 'screens', 'navigation']),
  layer(['screens', 'navigation'], ['services', 'stores']),
]);
