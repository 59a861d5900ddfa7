const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  name: 'DawnlineWatch',
  displayName: config.name,
  bundleIdentifier: '.watch',
  // Observation needs watchOS 10.
  deploymentTarget: '10.0',
  icon: '../../assets/images/icon.png',
  colors: { $accent: '#0A84FF' },
  frameworks: ['HealthKit', 'WatchConnectivity', 'WidgetKit'],
  entitlements: {
    [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY],
    'com.apple.developer.healthkit': true,
    'com.apple.developer.healthkit.background-delivery': true,
  },
});
