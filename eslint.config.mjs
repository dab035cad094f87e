import js from '@eslint/js';
import importX from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const NATIVE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-clipboard/clipboard',
    '@react-native-community/datetimepicker',
    '@react-native-documents/picker',
    'react-native-camera-kit',
    'react-native-image-picker',
    'react-native-incall-manager',
    'react-native-modal-datetime-picker',
    'react-native-permissions',
    'react-native-share',
    'react-native-webrtc',
    'react-native-webview',
  ],
  message: 'Only src/native/ imports native-only libraries.',
};
const ADAPTERS = {
  regex: '^\\..*/(native|web)/',
  message: 'Only entry points import adapters; use useServices().',
};
const DEV_CODE = {
  regex: '^\\..*/dev/',
  message: 'Production code must not import dev/.',
};
const JSX_SPACE = {
  selector: 'JSXElement > JSXExpressionContainer > Literal[value=" "]',
  message: "{' '} is a text node, which a View cannot render on the phone.",
};

// What Hermes and React Native provide. URL and crypto are left out on purpose: React Native's URL
// accepts malformed input, and it has no crypto.
const REACT_NATIVE_GLOBALS = Object.fromEntries(
  [
    'AbortController',
    'FormData',
    'WebSocket',
    'XMLHttpRequest',
    'cancelAnimationFrame',
    'clearInterval',
    'clearTimeout',
    'console',
    'fetch',
    'requestAnimationFrame',
    'setInterval',
    'setTimeout',
  ].map((name) => [name, 'readonly'])
);

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default [
  {
    ignores: [
      'android/',
      'ios/',
      'server/',
      'build/',
      'test-results/',
      'src/api/schemas.gen.js',
    ],
  },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    languageOptions: { ecmaVersion: 'latest', globals: REACT_NATIVE_GLOBALS },
    settings: {
      'react': { version: 'detect' },
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      'curly': 'error',
      'eqeqeq': ['error', 'always', { null: 'ignore' }],
      'import-x/default': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react/prop-types': 'off',
    },
  },
  {
    files: ['App.js', 'src/**'],
    rules: {
      ...restrictImports(NATIVE_LIBRARIES, ADAPTERS, DEV_CODE),
      'no-console': 'error',
      'no-restricted-syntax': ['error', JSX_SPACE],
    },
  },
  { files: ['index.js', 'src/native/**'], rules: restrictImports(DEV_CODE) },
  { files: ['web/**'], rules: restrictImports(NATIVE_LIBRARIES, DEV_CODE) },
  {
    files: ['web/**', 'dev/web/**', 'e2e/**', 'benchmarks/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['**/*.mjs', '**/*.config.js', 'e2e/**', '__tests__/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } },
  // A Playwright fixture names its callback `use`, which is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
];
