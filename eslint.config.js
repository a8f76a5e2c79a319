const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}'];

/** The directories that each directory may import. Imports point one way. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'context', 'workflows', 'database', 'domain', 'constants'],
  components: ['hooks', 'context', 'domain', 'constants'],
  hooks: ['context', 'workflows', 'database', 'domain', 'constants'],
  context: ['workflows', 'database', 'domain', 'constants'],
  workflows: ['database', 'domain', 'constants'],
  database: ['domain', 'constants'],
  device: ['domain'],
  domain: ['constants'],
  constants: [],
};
const DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'e2e'];
const FRAMEWORK_FREE_DIRECTORIES = ['workflows', 'database', 'domain', 'constants'];

function listRestrictedImports(directory) {
  const allowed = [directory, ...ALLOWED_IMPORTS[directory]];
  const forbidden = DIRECTORIES.filter((name) => !allowed.includes(name));
  const patterns = [
    { regex: `^@/(${forbidden.join('|')})(/|$)`, message: `${directory}/ may not import it.` },
    { regex: '^\\.\\./', message: 'Use the @/ alias for another directory.' },
    { regex: '^date-fns$', message: 'Import by subpath, or the whole package is bundled.' },
  ];
  if (FRAMEWORK_FREE_DIRECTORIES.includes(directory)) {
    patterns.push({ regex: '^@?(react|expo)', message: `${directory}/ is framework-free.` });
  } else if (directory !== 'device') {
    patterns.push({
      regex: '^expo-(?!(checkbox|font|image|status-bar)$)',
      message: 'Only device/ imports the non-UI Expo modules.',
    });
  }
  return patterns;
}

// Jest runs on Node, which has these built-ins, so only the linter can catch them.
const HERMES_MESSAGE = 'Hermes does not implement it.';
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  ...['Segmenter', 'PluralRules', 'ListFormat', 'RelativeTimeFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
];
const MISSING_SYNTAX = [
  'Literal[regex.flags=/v/]',
  'Property[key.name="signDisplay"]',
  // An iterator helper, such as map.values().filter(...).
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
    '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: { 'no-shadow': 'error', 'prefer-const': 'error', eqeqeq: 'error' },
  },
  ...Object.keys(ALLOWED_IMPORTS).map((directory) => ({
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: listRestrictedImports(directory) }],
      'no-restricted-globals': ['error', 'crypto', 'Iterator', 'document', 'window'],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map((property) => ({ ...property, message: HERMES_MESSAGE })),
        { object: 'StyleSheet', property: 'absoluteFillObject', message: 'Use absoluteFill.' },
        { object: 'Alert', message: 'It draws above the lock screen. Use useDialogs.' },
      ],
      'no-restricted-syntax': [
        'error',
        ...MISSING_SYNTAX.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  })),
  {
    files: ['index.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['**/dev/**'] }] },
  },
  {
    files: [...TEST_FILES, 'dev/**', 'e2e/**', '*.config.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
