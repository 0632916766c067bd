// Packages that ship only ES modules, or whose React Native entry point is one.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  'image-dimensions',
  'linebreak',
  'unicode-trie',
  'make-plural',
];

/** Jest runs the `*.test.tsx` files, once for each platform. Vitest runs the `*.test.ts` files. */
function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    // Timers of lists and animations then fire only when a test advances them, inside `act`.
    fakeTimers: { enableGlobally: true },
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setup-jest.js'],
    transform: {
      ...preset.transform,
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
      '\\.archimate$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = { projects: [createProject('ios'), createProject('android')], testTimeout: 60_000 };
