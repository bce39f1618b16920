const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Google's uploader finds where to send through this entry, and drops its events without it.
const UPLOAD_DIRECTORY =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** expo-camera scans with ML Kit on Android, which reports its use to Google and has no setting for it. */
module.exports = (config) =>
  withAndroidManifest(config, (modified) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modified.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const others = (application.service ?? []).filter(
      ({ $ }) => $['android:name'] !== UPLOAD_DIRECTORY,
    );
    application.service = [
      ...others,
      { $: { 'android:name': UPLOAD_DIRECTORY, 'tools:node': 'remove' } },
    ];
    return modified;
  });
