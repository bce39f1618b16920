const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * On a phone set to Arabic or Hebrew, Android would mirror the layout but not what is drawn: a
 * graph's labels would stand under the wrong hours, and the switch's knob would leave its track.
 */
module.exports = (config) =>
  withAndroidManifest(config, (modified) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modified.modResults);
    application.$['android:supportsRtl'] = 'false';
    return modified;
  });
