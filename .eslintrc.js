const fs = require('node:fs');
const path = require('node:path');

const TEST_FILES = ['*.test.{js,ts,tsx}'];
const SERVICE_TYPES = ['services/types.ts', 'services/shareApi/types.ts'];
const UI_IMPORTS = ['hooks', 'theme', 'i18n', 'assets', 'domain'];

/** The paths in src that each directory of src may import, besides itself. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'components', 'store', 'services', ...UI_IMPORTS],
  screens: [
    'navigation/types.ts',
    'components',
    'store',
    'repositories',
    'services',
    ...UI_IMPORTS,
  ],
  components: [...SERVICE_TYPES, ...UI_IMPORTS],
  hooks: ['navigation/types.ts', 'services', ...UI_IMPORTS],
  store: ['repositories', 'services', 'i18n', 'domain'],
  repositories: ['services', 'i18n/formatStep.ts', 'domain'],
  services: ['domain'],
  native: SERVICE_TYPES,
  i18n: [...SERVICE_TYPES, 'domain'],
  theme: ['domain'],
  config: [],
  domain: [],
};

/** Each directory of src/domain may import only those before it. */
const DOMAIN_DIRECTORIES = [
  'geometry',
  'arena',
  'figures',
  'path',
  'stroke',
  'split',
  'steps',
  'playback',
  'editing',
  'drawing',
  'dressageTest',
  'study',
  'snapshot',
  'sharing',
].map(name => `src/domain/${name}`);

const BACKEND_IMPORTS = [
  'domain/snapshot',
  'domain/sharing',
  'domain/limits.ts',
];

const DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@sayem314/react-native-keep-awake',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-vision-camera',
];

function listScreenNames() {
  return fs
    .readdirSync(path.join(__dirname, 'src/screens'), {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
}

// A zone forbids the files in `target` to import the files in `from`.
const ISOLATION_ZONES = [
  {
    target: ['src/*', 'src/!(native)/**', 'bench', 'dev', 'scripts', 'test'],
    from: 'src/native',
    message: 'Only index.js imports src/native.',
  },
  {
    target: ['index.js', 'src', 'backend/src'],
    from: 'dev',
    message: 'The app and the backend must work without dev/.',
  },
];

const LAYER_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedPaths]) => ({
    target: `src/${directory}`,
    from: 'src',
    except: [...new Set([directory, ...allowedPaths])],
    message: `It is not in ALLOWED_IMPORTS.${directory} of .eslintrc.js.`,
  })),
  ...listScreenNames().map(screenName => ({
    target: `src/screens/${screenName}`,
    from: 'src/screens',
    except: [screenName],
    message: 'A screen must not import another screen.',
  })),
  ...DOMAIN_DIRECTORIES.slice(0, -1).map((directory, index) => ({
    target: directory,
    from: DOMAIN_DIRECTORIES.slice(index + 1),
    message: 'It comes later in DOMAIN_DIRECTORIES of .eslintrc.js.',
  })),
  {
    target: 'backend/src',
    from: 'src',
    except: BACKEND_IMPORTS,
    message: `The backend imports only ${BACKEND_IMPORTS.join(', ')}.`,
  },
  {
    target: ['index.js', 'src', 'backend/src'],
    from: ['test', 'backend/test'],
    message: 'Only *.test.* files import from test/.',
  },
];

const COLOR_FORMAT =
  '/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|\\s#[0-9a-f]{6}|\\b(rgb|hsl)a?\\(/i';
const COLOR_PROPERTY = '/^(color|fill|stroke)$|Color$/';
const CSS_COLOR_NAME =
  '/^(black|white|gr[ae]y|silver|red|crimson|orange|gold|yellow|green|blue|purple|pink|brown)$/';
// Outside a style, `color: 'red'` is a StrokeColor.
const STYLE_NODE =
  ':matches(CallExpression[callee.object.name="StyleSheet"], CallExpression[callee.name="useAnimatedStyle"], JSXAttribute[name.name=/style$/i])';

const COLOR_RESTRICTIONS = [
  `Literal[value=${COLOR_FORMAT}]`,
  `TemplateElement[value.raw=${COLOR_FORMAT}]`,
  `${STYLE_NODE} Property[key.name=${COLOR_PROPERTY}] > Literal[value!="transparent"]`,
  `JSXAttribute[name.name=${COLOR_PROPERTY}] > Literal[value=${CSS_COLOR_NAME}]`,
].map(selector => ({selector, message: 'Import colours from src/theme.'}));

const NON_WORKLET_SOURCE = '[source]:not([source.value=/\\.worklet$/])';

const WORKLET_RESTRICTIONS = [
  {
    selector: [
      `ImportDeclaration[importKind="value"]${NON_WORKLET_SOURCE} > .specifiers:not([importKind="type"])`,
      `ImportDeclaration[specifiers.length=0]${NON_WORKLET_SOURCE}`,
      `ExportNamedDeclaration[exportKind="value"]${NON_WORKLET_SOURCE} > ExportSpecifier[exportKind="value"]`,
      `ExportAllDeclaration[exportKind="value"]${NON_WORKLET_SOURCE}`,
    ].join(', '),
    message: 'A *.worklet.ts file imports values only from *.worklet.ts files.',
  },
  {
    // A nested function is compiled as part of the worklet that contains it.
    selector:
      ':function:not(:function :function):not([body.body.0.directive="worklet"])',
    message: "Start the function body with the 'worklet' directive.",
  },
];

const HERMES_MESSAGE = 'It is not available on Hermes.';
const HERMES_MISSING_GLOBALS = ['structuredClone'];
const HERMES_MISSING_PROPERTIES = [
  {property: 'structuredClone'},
  {property: 'toSorted'},
  {object: 'AbortSignal', property: 'abort'},
  {object: 'AbortSignal', property: 'any'},
  {object: 'AbortSignal', property: 'timeout'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
];

function restrictPaths(zones) {
  return ['error', {basePath: __dirname, zones}];
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['!.*.js', '/android/', '/ios/', '/coverage/', '/vendor/'],
  settings: {
    'import/resolver': {
      node: {
        extensions: ['.ts', '.tsx', '.js'],
        moduleDirectory: [path.join(__dirname, 'src'), 'node_modules'],
      },
    },
  },
  rules: {
    'import/no-restricted-paths': restrictPaths([
      ...ISOLATION_ZONES,
      ...LAYER_ZONES,
    ]),
  },
  overrides: [
    {
      files: ['*.{ts,tsx}'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['*.{ts,tsx}'],
      excludedFiles: [...TEST_FILES, '**/test/**'],
      rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
    },
    {
      files: ['.*.js', '*.config.js', '{backend,bench,dev,scripts,test}/**'],
      env: {node: true},
    },
    {
      files: ['dev/**', 'test/browser/**'],
      excludedFiles: ['dev/server/**'],
      env: {browser: true},
    },
    {
      files: [...TEST_FILES, '**/test/**'],
      env: {jest: true, node: true},
      rules: {'import/no-restricted-paths': restrictPaths(ISOLATION_ZONES)},
    },
    {
      files: ['index.js', 'src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-globals': [
          'error',
          ...HERMES_MISSING_GLOBALS.map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
          {name: 'URL', message: "React Native's URL parses only http(s)."},
        ],
        'no-restricted-properties': [
          'error',
          ...HERMES_MISSING_PROPERTIES.map(entry => ({
            ...entry,
            message: HERMES_MESSAGE,
          })),
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: [
        ...TEST_FILES,
        'src/theme/**',
        'src/domain/steps/pens.ts',
      ],
      rules: {'no-restricted-syntax': ['error', ...COLOR_RESTRICTIONS]},
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          ...DEVICE_PACKAGES.map(name => ({
            name,
            message: 'Use its service from src/services/types.ts.',
          })),
        ],
      },
    },
    {
      files: ['src/domain/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-nodejs-modules': 'error',
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['domain/*'],
                message:
                  'Use a relative path, so that Node can run src/domain.',
              },
              {
                group: ['react', 'react-*', '*-react-native', '@react-*'],
                message: 'src/domain must not depend on React.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['*.worklet.ts'],
      rules: {
        // An override replaces a rule's options, so the colour restrictions are repeated.
        'no-restricted-syntax': [
          'error',
          ...COLOR_RESTRICTIONS,
          ...WORKLET_RESTRICTIONS,
        ],
        // The worklets plugin turns function declarations into constants, which are not hoisted.
        '@typescript-eslint/no-use-before-define': ['error', {typedefs: false}],
      },
    },
  ],
};
