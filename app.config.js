require('./node-polyfills');

const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

function getVideoBaseUrl() {
  const url = process.env.VIDEO_BASE_URL;
  if (!URL.canParse(url) || new URL(url).protocol !== 'https:') {
    throw new Error(`VIDEO_BASE_URL must be the https URL that serves static/videos, got ${url}`);
  }
  return url.replace(/\/+$/, '');
}

/** Stops Android's WebView from sending usage statistics and Safe Browsing lookups to Google. */
function withPrivateWebView(config) {
  const { getMainApplicationOrThrow, addMetaDataItemToMainApplication } = AndroidConfig.Manifest;
  return withAndroidManifest(config, manifestConfig => {
    const application = getMainApplicationOrThrow(manifestConfig.modResults);
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.MetricsOptOut', 'true');
    addMetaDataItemToMainApplication(
      application,
      'android.webkit.WebView.EnableSafeBrowsing',
      'false'
    );
    return manifestConfig;
  });
}

/** Hides the app in Google Play from devices without OpenGL ES 3.0, on which three throws. */
function withOpenGlRequirement(config) {
  return withAndroidManifest(config, manifestConfig => {
    manifestConfig.modResults.manifest['uses-feature'] = [
      { $: { 'android:glEsVersion': '0x00030000', 'android:required': 'true' } },
    ];
    return manifestConfig;
  });
}

/** Completes app.json for a release build. */
module.exports = ({ config }) => {
  const extra = { ...config.extra, videoBaseUrl: getVideoBaseUrl() };
  return withOpenGlRequirement(withPrivateWebView({ ...config, extra }));
};
