const APP_GROUPS_KEY = 'com.apple.security.application-groups';

// The name of this directory must sort after "watch". Otherwise the plugin creates this target
// before the watch app and embeds it in the iPhone app.
/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch-widget',
  name: 'DawnlineWatchWidget',
  displayName: config.name,
  // An extension's identifier must start with the identifier of the app that embeds it.
  bundleIdentifier: '.watch.widget',
  deploymentTarget: '10.0',
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
