const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins');
const path = require('node:path');

// Debug builds need these to reach Metro. `android.blockedPermissions` removes the others from every build.
const DEBUG_ONLY_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'];
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': DEBUG_ONLY_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'tools:node': 'remove' },
    })),
  },
};

// From Android 12 on, `allowBackup: false` does not stop a transfer to a new device.
const EXCLUDE_ALL = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
const DATA_EXTRACTION_RULES = {
  'data-extraction-rules': { 'cloud-backup': EXCLUDE_ALL, 'device-transfer': EXCLUDE_ALL },
};

/**
 * Keeps models on an Android device: no network permission in a release, no backup and no device transfer.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLocalDataOnly(config) {
  config = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = 'false';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    // The web view that renders PDFs would upload usage statistics through a process that has network access.
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'android.webkit.WebView.MetricsOptOut',
      'true',
    );
    return modConfig;
  });
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      await XML.writeXMLAsync({
        path: path.join(sourceDirectory, 'release/AndroidManifest.xml'),
        xml: RELEASE_MANIFEST,
      });
      await XML.writeXMLAsync({
        path: path.join(sourceDirectory, 'main/res/xml/data_extraction_rules.xml'),
        xml: DATA_EXTRACTION_RULES,
      });
      return modConfig;
    },
  ]);
};
