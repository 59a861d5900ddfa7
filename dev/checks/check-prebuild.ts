// Regenerates `ios/` and checks the four native targets of the Xcode project.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import { APP_BUNDLE_ID, APP_GROUP, EXPECTED_TARGETS } from './expected-targets';
import {
  listFiles,
  readNativeTargets,
  readPropertyList,
  type NativeTarget,
  type PropertyList,
} from './native-targets';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const XCODE_PROJECT = path.join(PROJECT_ROOT, 'ios/Dawnline.xcodeproj');

/** The Swift symbols that need an entry in the privacy manifest, by API category. */
const REQUIRED_REASON_APIS = {
  NSPrivacyAccessedAPICategoryUserDefaults: /\b(UserDefaults|AppStorage)\b/,
  NSPrivacyAccessedAPICategoryFileTimestamp: /\b(creationDate|\w*[mM]odificationDate)(Key)?\b/,
  NSPrivacyAccessedAPICategorySystemBootTime: /\b(systemUptime|mach_absolute_time)\b/,
  NSPrivacyAccessedAPICategoryDiskSpace: /\b(volume\w+Capacity\w*|systemFreeSize|systemSize)\b/,
};

function filterSwiftFiles(filePaths: string[]): string[] {
  return filePaths.filter((filePath) => filePath.endsWith('.swift')).sort();
}

function readSources(target: NativeTarget): string[] {
  return filterSwiftFiles(target.filePaths).map((filePath) => readFileSync(filePath, 'utf8'));
}

function readPrivacyManifest(target: NativeTarget): PropertyList {
  const manifestPaths = target.filePaths.filter((filePath) => filePath.endsWith('.xcprivacy'));
  assert.equal(manifestPaths.length, 1, `${target.name} must have one privacy manifest`);
  return readPropertyList(manifestPaths[0]);
}

execFileSync('npx', ['expo', 'prebuild', '--platform', 'ios', '--no-install', '--clean'], {
  cwd: PROJECT_ROOT,
  env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
  stdio: 'inherit',
});

for (const configurationName of ['Debug', 'Release']) {
  describe(`${configurationName} configuration`, () => {
    const targets = readNativeTargets(XCODE_PROJECT, configurationName);

    function getTarget(name: string): NativeTarget {
      const target = targets.find((candidate) => candidate.name === name);
      assert.ok(target, `The project has no target named ${name}`);
      return target;
    }

    it('has the four targets', () => {
      const expectedNames = EXPECTED_TARGETS.map(({ name }) => name);
      assert.deepEqual(targets.map(({ name }) => name).sort(), expectedNames.sort());
    });

    it('opens dawnline:// URLs in the iPhone app', () => {
      const urlTypes = getTarget('Dawnline').infoPlist.CFBundleURLTypes as {
        CFBundleURLSchemes: string[];
      }[];
      assert.ok(urlTypes.some(({ CFBundleURLSchemes }) => CFBundleURLSchemes.includes('dawnline')));
    });

    it('pairs the watch app with the iPhone app', () => {
      const { buildSettings } = getTarget('DawnlineWatch');
      assert.equal(buildSettings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier, APP_BUNDLE_ID);
    });

    // The plugin only warns when it cannot generate the icon.
    it('has an icon in the watch app', () => {
      const { filePaths } = getTarget('DawnlineWatch');
      assert.ok(filePaths.some((filePath) => /AppIcon\.appiconset\/.+\.png$/.test(filePath)));
    });

    for (const expected of EXPECTED_TARGETS) {
      describe(expected.name, () => {
        let target: NativeTarget;
        before(() => {
          target = getTarget(expected.name);
        });

        it('has its bundle identifier', () => {
          assert.equal(target.buildSettings.PRODUCT_BUNDLE_IDENTIFIER, expected.bundleId);
        });

        it('has its deployment target', () => {
          const { setting, version } = expected.deploymentTarget;
          assert.equal(Number(target.buildSettings[setting]), version);
        });

        it('is embedded in its parent only', () => {
          assert.deepEqual(target.embeddedIn, expected.parents);
        });

        it('is built before its parent', () => {
          assert.deepEqual(target.dependents, expected.parents);
        });

        it('has exactly its entitlements', () => {
          assert.deepEqual(target.entitlements, expected.entitlements);
        });

        it('names the App Group of its entitlements in its sources', () => {
          assert.ok(readSources(target).some((source) => source.includes(`"${APP_GROUP}"`)));
        });

        it('has its extension point', () => {
          assert.deepEqual(target.infoPlist.NSExtension, expected.extension);
        });

        it('has exactly its background modes', () => {
          const { UIBackgroundModes, WKBackgroundModes } = target.infoPlist;
          assert.deepEqual(UIBackgroundModes ?? WKBackgroundModes ?? [], expected.backgroundModes);
        });

        for (const key of expected.usageDescriptionKeys) {
          it(`has its own text for ${key}`, () => {
            assert.match(String(target.infoPlist[key]), /^Dawnline /);
          });
        }

        it('compiles exactly the Swift files of its directories', () => {
          const expectedPaths = expected.sourceDirectories.flatMap((directory) =>
            listFiles(path.join(PROJECT_ROOT, directory)),
          );
          assert.deepEqual(filterSwiftFiles(target.filePaths), filterSwiftFiles(expectedPaths));
        });

        // The Swift compiler rejects two files of the same name in one module.
        it('has unique Swift file names', () => {
          const names = filterSwiftFiles(target.filePaths).map((file) => path.basename(file));
          const duplicates = names.filter((name, index) => names.indexOf(name) !== index);
          assert.deepEqual(duplicates, []);
        });

        it('has one entry point', () => {
          assert.equal(readSources(target).filter((source) => /^@main\b/m.test(source)).length, 1);
        });

        it('declares no tracking and no collected data', () => {
          const manifest = readPrivacyManifest(target);
          assert.equal(manifest.NSPrivacyTracking, false);
          assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
        });

        it('declares the required-reason APIs of its sources and libraries', () => {
          const sources = readSources(target).join('\n');
          const sourceCategories = Object.entries(REQUIRED_REASON_APIS)
            .filter(([, pattern]) => pattern.test(sources))
            .map(([category]) => category);
          const apiTypes = readPrivacyManifest(target).NSPrivacyAccessedAPITypes as {
            NSPrivacyAccessedAPIType: string;
          }[];
          assert.deepEqual(
            new Set(apiTypes.map(({ NSPrivacyAccessedAPIType }) => NSPrivacyAccessedAPIType)),
            new Set([...sourceCategories, ...expected.libraryApiCategories]),
          );
        });
      });
    }
  });
}
