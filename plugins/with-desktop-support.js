const { AndroidConfig, withAndroidManifest, withXcodeProject } = require('expo/config-plugins');

const TOUCHSCREEN_FEATURE = 'android.hardware.touchscreen';

/**
 * Offers the Android app on Chromebooks without a touchscreen, and the iPad app on Macs.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDesktopSupport(config) {
  config = withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-feature'] = [
      ...(manifest['uses-feature'] ?? []).filter(({ $ }) => $['android:name'] !== TOUCHSCREEN_FEATURE),
      { $: { 'android:name': TOUCHSCREEN_FEATURE, 'android:required': 'false' } },
    ];
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    activity['android:resizeableActivity'] = 'true';
    // Attaching a keyboard changes `navigation`, which would recreate the activity and close the model.
    const configChanges = new Set([...activity['android:configChanges'].split('|'), 'navigation']);
    activity['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });
  return withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty('SUPPORTS_MAC_DESIGNED_FOR_IPHONE_IPAD', 'YES');
    return modConfig;
  });
};
