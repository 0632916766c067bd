const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const DOM_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'indexedDB'];

const OUTSIDE_SOURCE = { group: ['**/dev/*', '@/test/*'], message: 'src/ must not import dev/ or test/.' };
const SERVICE_IMPLEMENTATIONS = {
  group: ['@/services/expo/*'],
  message: 'Only index.tsx imports a service implementation. Call useServices().',
};
const FRAMEWORKS = {
  group: ['react', 'react-native', 'react-native-*', 'expo', 'expo-*', '@expo/*'],
  message: 'src/lib is plain TypeScript.',
};

/** Forbids the files of `directories` to import from `higherDirectories`. */
function restrictImports(directories, higherDirectories, ...otherPatterns) {
  const higherLayers = {
    group: higherDirectories.map((directory) => `@/${directory}/*`),
    message: 'The import direction is app → components → hooks, store → lib.',
  };
  return {
    files: directories.map((directory) => `src/${directory}/**`),
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [OUTSIDE_SOURCE, SERVICE_IMPLEMENTATIONS, higherLayers, ...otherPatterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/', 'playwright-report/'] },
  expoConfig,
  {
    files: ['{src,dev,bench,modules}/**/*.{ts,tsx}', 'index.tsx'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: 'Loggia makes no network request.' })),
        ...DOM_GLOBALS.map((name) => ({ name, message: 'A phone has no DOM. Add a service.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, 'openURL', 'downloadFileAsync', 'createDownloadTask', 'createUploadTask'].map(
          (property) => ({ property, message: 'Loggia makes no network request.' }),
        ),
      ],
    },
  },
  restrictImports(['app', 'components'], ['app']),
  restrictImports(['hooks', 'store', 'services', 'constants'], ['app', 'components']),
  restrictImports(['lib', 'locales'], ['app', 'components', 'hooks', 'store'], FRAMEWORKS),
]);
