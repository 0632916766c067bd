/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Loggia',
  slug: 'loggia-dev',
  platforms: ['web'],
  // Expo resolves a relative favicon path from the working directory.
  web: { output: 'single', favicon: require.resolve('../assets/images/logo.png') },
  experiments: { reactCompiler: true },
};
