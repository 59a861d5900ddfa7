import { readFileSync } from 'node:fs';

import { REASON_CODES } from '@/scoring/types';

import { runScenario } from './scenario';
import { formatRuleVectors, RULE_SCENARIOS, RULE_VECTORS_PATH } from './vector-files';

describe('rules.json', () => {
  const lastReadings = RULE_SCENARIOS.flatMap((scenario) =>
    runScenario(scenario).map(({ mornings }) => mornings[mornings.length - 1].reading),
  );

  it('equals the output of `npm run vectors`', () => {
    const committed = readFileSync(RULE_VECTORS_PATH, 'utf8');

    expect(committed.split('\n')).toEqual(formatRuleVectors().split('\n'));
  });

  it('covers every reason code', () => {
    const reasonCodes = lastReadings.flatMap(({ reasonCode }) => reasonCode ?? []);

    expect(new Set(reasonCodes)).toEqual(new Set(REASON_CODES));
  });

  it('covers every confidence level', () => {
    const levels = lastReadings.flatMap(({ confidence }) => confidence ?? []);

    expect(new Set(levels)).toEqual(new Set(['high', 'medium', 'low']));
  });

  it('covers every cause of a score change', () => {
    const causes = lastReadings.flatMap(({ scoreChange }) => scoreChange?.cause ?? []);

    expect(new Set(causes)).toEqual(
      new Set(['dataAdded', 'dataRevised', 'sleepTarget', 'baseline']),
    );
  });
});
