import { buildRefresh, formatScenario, SCENARIO_SAMPLES } from '@/test/builders/scenario';

import { parseScenario } from '../scenario';

function replaceSample(fields) {
  return { samples: [SCENARIO_SAMPLES[0], { ...SCENARIO_SAMPLES[0], ...fields }] };
}

test.each([
  ['timeZone', { timeZone: undefined }],
  ['timeZone', { timeZone: 'Europe/Atlantis' }],
  ['sleepTargetMin', { sleepTargetMin: 8 }],
  ['notBefore', { notBefore: '5am' }],
  ['notBefore', { notBefore: '12:00' }],
  ['samples', { samples: {} }],
  ['samples[1].type', replaceSample({ type: 'steps' })],
  ['samples[1].value', replaceSample({ value: '50' })],
  ['samples[1].start', replaceSample({ start: '2026-03-10T01:00:00' })],
  ['samples[1].end', replaceSample({ end: '2026-02-30T01:00:00Z' })],
  ['samples[1].createdAt', replaceSample({ createdAt: '2026-03-10T01:00:00+99:00' })],
  ['samples[1].stage', replaceSample({ type: 'sleep' })],
  ['refreshes', { refreshes: [] }],
  ['refreshes[0].refreshAt', { refreshes: [{}] }],
  ['refreshes[0].baselineResetAt', { refreshes: [buildRefresh('08:00', { baselineResetAt: 3 })] }],
])('names the malformed field %s', (path, fields) => {
  expect(() => parseScenario(formatScenario(fields))).toThrow(`${path}: `);
});

test('names the cause for text that is not JSON', () => {
  expect(() => parseScenario('{"timeZone":')).toThrow('Expected JSON');
});

test('ignores other fields', () => {
  expect(parseScenario(formatScenario({ title: 'A title' }))).toEqual(
    parseScenario(formatScenario()),
  );
});

test.each([
  '2026-03-10T02:30:00.000Z',
  '2026-03-10T02:30Z',
  '2026-03-10 02:30:00Z',
  '2026-03-10T08:00:00+05:30',
  '2026-03-10T08:00+0530',
])('accepts the timestamp %s', (refreshAt) => {
  const json = formatScenario({ refreshes: [{ refreshAt }] });
  expect(parseScenario(json).refreshes[0].refreshAt).toBe(Date.UTC(2026, 2, 10, 2, 30));
});

test('accepts a value that is not finite, which scoring discards', () => {
  const json = formatScenario().replace('"value":50', '"value":1e999');
  expect(parseScenario(json).samples[0].value).toBe(Infinity);
});

test('accepts a sample that scoring discards', () => {
  const json = formatScenario(replaceSample({ value: 900, end: '2020-01-01T00:00:00Z' }));
  expect(parseScenario(json).samples).toHaveLength(2);
});
