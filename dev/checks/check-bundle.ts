// Exports the iOS bundle, and checks its sources, size and fonts.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { FONTS } from '@/constants/typography';

const PROJECT_ROOT = resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = join(PROJECT_ROOT, 'dist');
const BUNDLE_DIRECTORY = join(OUTPUT_DIRECTORY, '_expo/static/js/ios');
const MAX_BUNDLE_BYTES = 4_000_000;
const ICON_FONT_COUNT = 1;

function findBundleFile(extension: string): string {
  const fileName = readdirSync(BUNDLE_DIRECTORY).find((name) => name.endsWith(extension));
  assert.ok(fileName, `${BUNDLE_DIRECTORY} has no ${extension} file`);
  return join(BUNDLE_DIRECTORY, fileName);
}

execFileSync('npx', ['expo', 'export', '--platform', 'ios', '--source-maps'], {
  cwd: PROJECT_ROOT,
  env: { ...process.env, EXPO_OFFLINE: '1' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { sources }: { sources: string[] } = JSON.parse(readFileSync(findBundleFile('.map'), 'utf8'));
const projectSources = sources.filter((source) => !source.includes('node_modules'));
assert.ok(
  projectSources.some((source) => source.endsWith('adapters/HealthKitSource.ts')),
  'The source map must list the HealthKit adapter',
);
assert.deepEqual(
  projectSources.filter((source) => /(^|\/)(dev|test|__tests__)\//.test(source)),
  [],
  'The bundle must contain nothing from dev/ or test/',
);

const { fileMetadata } = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
const assets: { ext: string }[] = fileMetadata.ios.assets;
const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
assert.equal(fontCount, Object.keys(FONTS).length + ICON_FONT_COUNT, 'Unexpected font count');

const bundleBytes = statSync(findBundleFile('.hbc')).size;
assert.ok(bundleBytes <= MAX_BUNDLE_BYTES, `The bundle has ${bundleBytes} bytes`);
console.log(`iOS bundle: ${bundleBytes} bytes of Hermes bytecode, ${fontCount} fonts`);
