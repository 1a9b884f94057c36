/** From the highest layer to the lowest. A layer imports only from itself and the layers after it. */
const LAYERS = [
  ['dev', 'test', 'bench', 'e2e'],
  ['src/app'],
  ['src/features'],
  ['src/shared/components', 'src/shared/hooks', 'src/shared/navigation', 'src/shared/stores'],
  ['src/database', 'src/formats', 'src/services'],
  ['src/domain', 'src/shared/utils', 'src/theme', 'src/i18n', 'src/config'],
];

const FEATURES = require('node:fs').readdirSync(`${__dirname}/src/features`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const featureZones = FEATURES.map(feature => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [`./${feature}`, ...FEATURES.map(otherFeature => `./${otherFeature}/index.ts`)],
  message: 'Import another feature through its index.ts.',
}));

const DEVICE_LIBRARIES = {
  group: [
    '@op-engineering/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-encrypted-storage',
    'react-native-fs',
    'react-native-html-to-pdf',
    'react-native-maps',
    'react-native-modal-datetime-picker',
    'react-native-share',
  ],
  message: 'Only the adapters in src/services import device libraries.',
};
const SQL_LIBRARY = {group: ['kysely'], message: 'SQL exists only in src/database.'};
const REACT_LIBRARIES = {
  group: ['react', 'react-*', '@react-*/*'],
  message: 'This layer must run without React.',
};

function restrictImports(...patterns) {
  const paths = ['date-fns', 'date-fns/locale'].map(name => ({
    name,
    message: 'Import one module, such as date-fns/format: Metro does not tree-shake.',
  }));
  return {'no-restricted-imports': ['error', {paths, patterns}]};
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'android/', 'ios/'],
  settings: {
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}},
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/ignore': ['node_modules'],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      rules: {
        ...restrictImports(DEVICE_LIBRARIES, SQL_LIBRARY),
        'import/no-restricted-paths': ['error', {zones: [...layerZones, ...featureZones]}],
        'import/no-cycle': ['error', {ignoreExternal: true}],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
        'no-restricted-globals': [
          'error',
          ...['Buffer', 'TextDecoder', 'structuredClone', 'document', 'window'].map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          {property: 'toSorted', message: HERMES_MESSAGE},
          {object: 'Object', property: 'groupBy', message: HERMES_MESSAGE},
          {object: 'crypto', property: 'randomUUID', message: HERMES_MESSAGE},
          {object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE},
        ],
      },
    },
    {files: ['src/services/**'], rules: restrictImports(SQL_LIBRARY)},
    {files: ['src/database/**'], rules: restrictImports(DEVICE_LIBRARIES, REACT_LIBRARIES)},
    {
      files: ['src/domain/**', 'src/formats/**'],
      rules: restrictImports(DEVICE_LIBRARIES, REACT_LIBRARIES, SQL_LIBRARY),
    },
    {files: ['dev/**', 'e2e/**', 'bench/**'], env: {browser: true, node: true}},
    {files: ['test/**', '__tests__/**'], env: {'jest/globals': true, node: true}},
  ],
};
