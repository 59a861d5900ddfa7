import type { PropertyList } from './native-targets';

export const APP_BUNDLE_ID = 'app.dawnline.readiness';
export const APP_GROUP = 'group.app.dawnline.readiness';

interface ExpectedTarget {
  name: string;
  bundleId: string;
  deploymentTarget: { setting: string; version: number };
  parents: string[];
  /** Relative to the project root. */
  sourceDirectories: string[];
  entitlements: PropertyList;
  extension?: PropertyList;
  usageDescriptionKeys: string[];
  backgroundModes: string[];
  /** The categories of the required-reason APIs that linked libraries call. */
  libraryApiCategories: string[];
}

const APP_GROUP_ENTITLEMENTS = { 'com.apple.security.application-groups': [APP_GROUP] };

const HEALTH_APP = {
  entitlements: {
    ...APP_GROUP_ENTITLEMENTS,
    'com.apple.developer.healthkit': true,
    'com.apple.developer.healthkit.background-delivery': true,
  },
  usageDescriptionKeys: ['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription'],
};

const WIDGET_EXTENSION = {
  entitlements: APP_GROUP_ENTITLEMENTS,
  extension: { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' },
  usageDescriptionKeys: [],
  backgroundModes: [],
  libraryApiCategories: [],
};

export const EXPECTED_TARGETS: ExpectedTarget[] = [
  {
    ...HEALTH_APP,
    name: 'Dawnline',
    bundleId: APP_BUNDLE_ID,
    deploymentTarget: { setting: 'IPHONEOS_DEPLOYMENT_TARGET', version: 16.4 },
    parents: [],
    sourceDirectories: ['ios/Dawnline', 'targets/_shared'],
    // expo-task-manager adds "fetch", and expo-background-task adds "processing".
    backgroundModes: ['fetch', 'processing'],
    libraryApiCategories: [
      'NSPrivacyAccessedAPICategoryUserDefaults',
      'NSPrivacyAccessedAPICategoryFileTimestamp',
      'NSPrivacyAccessedAPICategorySystemBootTime',
      'NSPrivacyAccessedAPICategoryDiskSpace',
    ],
  },
  {
    ...WIDGET_EXTENSION,
    name: 'DawnlineWidget',
    bundleId: `${APP_BUNDLE_ID}.widget`,
    deploymentTarget: { setting: 'IPHONEOS_DEPLOYMENT_TARGET', version: 17 },
    parents: ['Dawnline'],
    sourceDirectories: ['targets/widget', 'targets/_shared'],
  },
  {
    ...HEALTH_APP,
    name: 'DawnlineWatch',
    bundleId: `${APP_BUNDLE_ID}.watch`,
    deploymentTarget: { setting: 'WATCHOS_DEPLOYMENT_TARGET', version: 10 },
    parents: ['Dawnline'],
    sourceDirectories: ['targets/watch', 'targets/_shared'],
    // Background app refresh and HealthKit background delivery need no mode on watchOS.
    backgroundModes: [],
    libraryApiCategories: [],
  },
  {
    ...WIDGET_EXTENSION,
    name: 'DawnlineWatchWidget',
    bundleId: `${APP_BUNDLE_ID}.watch.widget`,
    deploymentTarget: { setting: 'WATCHOS_DEPLOYMENT_TARGET', version: 10 },
    parents: ['DawnlineWatch'],
    sourceDirectories: ['targets/watch-widget', 'targets/_shared'],
  },
];
