// A layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'redux',
  'services',
  'components',
  'locales',
  'device',
  'models',
  'utils',
];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@sayem314/react-native-keep-awake',
  '@shopify/react-native-skia',
  'react-native-background-geolocation',
  'react-native-config',
  'react-native-gifted-charts',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-sqlite-storage',
  'react-native-uuid',
  'react-native-vision-camera',
];

const DEV_RESTRICTION = {
  group: ['**/dev/**', '**/__tests__/**'],
  message: 'Only dev/ and tests may import dev/.',
};

const NATIVE_RESTRICTIONS = [
  {
    group: ['**/device/native/**', './native/**'],
    message: 'Only an entry point may import device/native.',
  },
  {
    group: DEVICE_LIBRARIES,
    allowTypeImports: true,
    message: 'Only device/native may import a device library.',
  },
];

function restrictImports(files, patterns) {
  return {
    files,
    rules: {'@typescript-eslint/no-restricted-imports': ['error', {patterns}]},
  };
}

function buildLayerRestriction(layer) {
  const forbiddenLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  if (layer === 'redux' || layer === 'services') {
    forbiddenLayers.push('components');
  }
  return {
    group: ['..', '../..', '../../..', '../../../..'].flatMap(root => [
      `${root}/App`,
      ...forbiddenLayers.map(name => `${root}/${name}/**`),
    ]),
    message: `${layer}/ must not import a layer above it.`,
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: [
    'build/',
    'server/portal/static/',
    'server/var/',
    'services/api/schema.ts',
  ],
  rules: {'react/react-in-jsx-scope': 'off'},
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {files: ['__tests__/**'], env: {jest: true}},
    restrictImports(['./index.js'], [DEV_RESTRICTION]),
    restrictImports(['./App.tsx'], [DEV_RESTRICTION, ...NATIVE_RESTRICTIONS]),
    ...LAYERS.map(layer =>
      restrictImports(
        [`${layer}/**`],
        [DEV_RESTRICTION, ...NATIVE_RESTRICTIONS, buildLayerRestriction(layer)],
      ),
    ),
    restrictImports(
      ['device/native/**'],
      [DEV_RESTRICTION, buildLayerRestriction('device')],
    ),
  ],
};
