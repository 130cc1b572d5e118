const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer imports only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'context', 'store', 'services', 'content', 'domain'];
const LAYERS_ABOVE_DOMAIN = LAYERS.slice(0, -1);
const PRODUCTION_PATHS = [...LAYERS, 'theme', 'i18n', 'functions', 'index.ts'];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: ['theme', 'i18n', 'functions'], from: LAYERS_ABOVE_DOMAIN },
  { target: ['domain', 'functions'], from: ['theme', 'i18n'] },
  { target: LAYERS, from: 'functions' },
  { target: PRODUCTION_PATHS, from: ['dev', 'tests'] },
  { target: 'dev', from: 'tests' },
];

const OVERSIZED_IMPORTS = [
  { name: 'zod', message: "Import 'zod/v3', which is a fraction of the bytecode." },
  { name: '@expo/vector-icons', message: 'Import Ionicons by path.' },
  { name: 'firebase/firestore', message: "Import 'firebase/firestore/lite'." },
];

const PROPERTIES_MISSING_FROM_HERMES = [
  ...[
    'toSorted',
    'isWellFormed',
    'toWellFormed',
    'symmetricDifference',
    'difference',
    'isSubsetOf',
    'isSupersetOf',
    'isDisjointFrom',
  ].map((property) => ({ property })),
  ...['union', 'intersection'].map((property) => ({ property, allowObjects: ['z'] })),
  ...['Segmenter', 'DisplayNames', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Array', property: 'fromAsync' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'RegExp', property: 'escape' },
];

const SYNTAX_MISSING_FROM_HERMES = [
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the regular expression flag v.' },
  {
    selector:
      'MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
    message: 'Hermes lacks iterator helpers. Spread the iterator into an array.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/lib/', '**/.expo/', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // The type check covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-imports': ['error', { paths: OVERSIZED_IMPORTS }],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: 'Hermes lacks it. Use IdService.' },
        { name: 'Iterator', message: 'Hermes lacks it.' },
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_FROM_HERMES.map((entry) => ({
          ...entry,
          message: 'Hermes lacks it.',
        })),
      ],
      'no-restricted-syntax': ['error', ...SYNTAX_MISSING_FROM_HERMES],
    },
  },
  {
    // React Navigation's pattern for loading a screen at its first use.
    files: ['app/*/routes.ts', 'app/navigation/TabNavigator.tsx'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: OVERSIZED_IMPORTS,
          patterns: [
            { regex: '^@?(react|redux|firebase|expo)', message: 'domain/ holds pure rules only.' },
          ],
        },
      ],
    },
  },
]);
