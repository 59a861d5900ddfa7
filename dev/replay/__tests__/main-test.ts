import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { formatScenario } from '@/test/builders/scenario';
import { TODAY } from '@/test/builders/time';

let temporaryDirectory;

beforeAll(() => {
  temporaryDirectory = mkdtempSync(join(tmpdir(), 'dawnline-replay-'));
});

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function runReplay(text) {
  const filePath = join(temporaryDirectory, 'scenario.json');
  writeFileSync(filePath, text);
  return spawnSync('npm', ['run', '--silent', 'replay', '--', filePath], { encoding: 'utf8' });
}

test('prints the readings and the activity as JSON', () => {
  const { status, stdout } = runReplay(formatScenario());
  const { readings, activity } = JSON.parse(stdout);

  expect(status).toBe(0);
  expect(readings.at(-1)).toMatchObject({ date: TODAY, score: 62 });
  expect(activity).toHaveLength(90);
});

test('exits with status 1 and names the field of a malformed file', () => {
  expect(runReplay(formatScenario({ notBefore: '5am' }))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('notBefore: '),
  });
});
