const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each layer imports only from the layers after it. Directories in one entry do not import each other. */
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/theme'],
  ['src/store'],
  ['src/firebase', 'src/storage'],
  ['src/services'],
  ['src/logic'],
];

const layerZones = LAYERS.flatMap((directories, layerIndex) =>
  directories.map((directory) => ({
    target: directory,
    from: LAYERS.slice(0, layerIndex + 1)
      .flat()
      .filter((otherDirectory) => otherDirectory !== directory),
  })),
).filter((zone) => zone.from.length > 0);

const PHONE_ONLY_MODULES = [
  '@kingstinct/react-native-healthkit',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'expo-document-picker',
  'expo-file-system',
  'expo-location',
  'expo-notifications',
  'expo-sharing',
  'react-native-health-connect',
  'react-native-maps',
  'react-native-watch-connectivity',
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const ITERATOR_HELPERS = 'map|filter|reduce|some|every|find|forEach|flatMap|take|drop|toArray';

module.exports = defineConfig([
  { ignores: ['**/lib/', '**/.expo/', '**/.tmp/', 'ios/', 'android/'] },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@(dev|functions|test)?/',
    },
    rules: {
      eqeqeq: 'error',
      'import/no-named-as-default': 'off',
      // These rules parse every imported package; the type checker reports the same faults faster.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['index.ts', 'app/**', 'src/**', 'functions/src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['index.ts', 'app', 'src', 'functions/src'], from: ['dev', 'test'] },
            { target: ['app', 'src'], from: 'functions' },
            { target: 'functions/src', from: 'src', except: ['./logic'] },
          ],
        },
      ],
    },
  },
  {
    files: ['index.ts', 'app/**', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Iterator', 'Buffer'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]`,
          message: HERMES_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['src/logic/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|firebase|@react-native)', message: 'src/logic is pure TypeScript.' },
          ],
        },
      ],
    },
  },
  {
    files: ['app/**', 'src/components/**', 'src/hooks/**', 'src/store/**'],
    ignores: ['src/components/ui/**', '**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...PHONE_ONLY_MODULES.map((name) => ({ name, message: 'Use the adapter in Services.' })),
            {
              name: 'react-native',
              importNames: ['Alert', 'Pressable', 'Text', 'TouchableHighlight', 'TouchableOpacity'],
              message:
                'Use components/ui, which requires an accessibility role and label and applies the theme.',
            },
          ],
        },
      ],
    },
  },
]);
