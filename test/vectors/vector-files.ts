import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { toCanonicalString } from '@/scoring/canonical-string';

import { NIGHT_SCENARIOS } from './night-scenarios';
import { REFRESH_SCENARIOS } from './refresh-scenarios';
import { computeSha256, runScenario, type VectorScenario } from './scenario';
import { createSeededScenarios } from './seeded-scenarios';
import { createSyncFixture } from './sync-fixture';

export const RULE_SCENARIOS = [...NIGHT_SCENARIOS, ...REFRESH_SCENARIOS];
export const RULE_VECTORS_PATH = path.join(__dirname, 'rules.json');

const GENERATED_DIRECTORY = path.join(__dirname, '../../.build/vectors');

/** Returns the text of the committed vector file. */
export function formatRuleVectors(): string {
  return formatVectors(RULE_SCENARIOS, { includesMornings: false });
}

/** Writes the inputs of the Swift tests that are too large to commit. */
export async function writeGeneratedFiles(): Promise<void> {
  mkdirSync(GENERATED_DIRECTORY, { recursive: true });
  writeFileSync(
    path.join(GENERATED_DIRECTORY, 'seeded.json'),
    formatVectors(createSeededScenarios(), { includesMornings: true }),
  );
  writeFileSync(
    path.join(GENERATED_DIRECTORY, 'sync.json'),
    JSON.stringify(await createSyncFixture()),
  );
}

/** Each history and each vector takes one line, so that a diff shows which ones changed. */
function formatVectors(
  scenarios: VectorScenario[],
  { includesMornings }: { includesMornings: boolean },
): string {
  const histories = new Map(scenarios.map(({ history }) => [history.name, history]));
  const vectors = scenarios.map((scenario) => ({
    name: scenario.name,
    historyName: scenario.history.name,
    samples: scenario.samples,
    refreshes: runScenario(scenario).map(({ mornings, changed, wakeModel }, index) => ({
      ...scenario.refreshes[index],
      expected: {
        lastCanonicalString: toCanonicalString(mornings[mornings.length - 1]),
        historyHash: computeSha256(mornings.map(({ reading }) => reading.hash).join('')),
        wakeModel,
        changedMornings: includesMornings ? changed : undefined,
      },
    })),
  }));
  return `{"histories":${formatLines([...histories.values()])},"vectors":${formatLines(vectors)}}\n`;
}

function formatLines(items: object[]): string {
  return `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]`;
}
