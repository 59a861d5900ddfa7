import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { writeGeneratedFiles } from './vector-files';

/** Generates the tests' inputs, runs `swift test`, and sets this process's exit code from it. */
export async function runSwiftTests(
  swiftArguments: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  await writeGeneratedFiles();
  // Package.swift lists files, so a cached manifest would miss a new view.
  const { error, status } = spawnSync(
    'swift',
    ['test', '--disable-swift-testing', '--manifest-cache', 'none', ...swiftArguments],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, ...environment },
      stdio: 'inherit',
    },
  );
  if (error) console.error(`Could not run swift (${error.message}). Put Swift 6 on the PATH.`);
  process.exitCode = status ?? 1;
}
