/** The dependency rules of docs/architecture.md, as ESLint configuration. */

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/tests/**'],
  message: 'Production code imports nothing from dev/ or tests/.',
};

const DEVICE_IMPORTS = [
  {
    group: [
      'axios',
      'expo-haptics',
      'expo-localization',
      'expo-location',
      'expo-notifications',
      'expo-sensors',
    ],
    message: 'Reach the device and the network through src/services.',
  },
  {
    regex: '^react-native$',
    importNames: ['Alert', 'AppState', 'I18nManager', 'Linking'],
    message: 'Use the matching service; for a dialog, use ConfirmDialog.',
  },
];

const FRAMEWORK_IMPORTS = {
  regex: '^(@?expo|@?react|@shopify|zustand|i18next|nativewind)',
  message: 'src/domain is pure TypeScript.',
};

const UNMIRRORED_CLASS_PATTERN = /\b(rtl:|ltr:|text-start|text-end|space-x-|[mp][lr]-)/;

const PHONE_SYNTAX = [
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'Production code has no browser branch; pass a stand-in from dev/index.tsx.',
  },
  {
    selector: 'Identifier[name=/^(reverseGeocodeAsync|get(Expo|Device)PushTokenAsync)$/]',
    message: 'This call sends data about the user off the phone.',
  },
  {
    selector: 'MemberExpression[property.name=/^toLocale(Date|Time)?String$/]',
    message: 'Format with src/i18n, whose output does not depend on the operating system.',
  },
  {
    selector: `JSXAttribute[name.name=/[cC]lassName$/] :matches(Literal[value=${UNMIRRORED_CLASS_PATTERN}], TemplateElement[value.raw=${UNMIRRORED_CLASS_PATTERN}])`,
    message: 'This class does not mirror on a phone; use ms-, me-, ps-, pe-, gap- or text-left.',
  },
];

const CLOCK_SYNTAX = [
  "CallExpression[callee.object.name='Date'][callee.property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
].map((selector) => ({ selector, message: 'Take the current instant from the clock service.' }));

const createLayerImports = (layers) => ({
  regex: `^@/(${layers.join('|')})(/|$)`,
  message:
    'Imports point one way: templates, components and hooks, actions, stores and services, domain.',
});

const createImportRule = (files, patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
});

const PRODUCTION_FILES = ['index.tsx', 'app/**', 'src/**'];
const UI_LAYERS = ['templates', 'components', 'hooks'];

module.exports = [
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'Intl',
        'document',
        'fetch',
        'localStorage',
        'window',
        'XMLHttpRequest',
      ],
      'no-restricted-syntax': ['error', ...PHONE_SYNTAX, ...CLOCK_SYNTAX],
    },
  },
  {
    files: ['src/services/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...PHONE_SYNTAX] },
  },
  createImportRule(PRODUCTION_FILES, DEVICE_IMPORTS),
  createImportRule(
    ['src/components/**', 'src/hooks/**'],
    [...DEVICE_IMPORTS, createLayerImports(['templates'])],
  ),
  createImportRule(['src/actions/**'], [...DEVICE_IMPORTS, createLayerImports(UI_LAYERS)]),
  createImportRule(
    ['src/stores/**', 'src/i18n/**', 'src/theme/**'],
    [...DEVICE_IMPORTS, createLayerImports([...UI_LAYERS, 'actions', 'services'])],
  ),
  createImportRule(['src/services/**'], [createLayerImports([...UI_LAYERS, 'actions', 'stores'])]),
  createImportRule(
    ['src/domain/**'],
    [
      ...DEVICE_IMPORTS,
      FRAMEWORK_IMPORTS,
      createLayerImports([...UI_LAYERS, 'actions', 'stores', 'services', 'i18n', 'theme']),
    ],
  ),
];
