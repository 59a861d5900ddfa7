import { getMorning, scoreMornings } from '@/test/builders/mornings';
import { buildHistorySamples } from '@/test/builders/samples';
import { toMs } from '@/test/builders/time';

import { toCanonicalString } from '../canonical-string';

function formatToday(options = {}) {
  return toCanonicalString(getMorning(scoreMornings(options)));
}

test('is equal on the phone and the watch, at different times', () => {
  expect(formatToday({ computedOn: 'watch', nowMs: toMs('09:00') })).toBe(formatToday());
});

test('writes an input with six decimals', () => {
  const text = formatToday({ samples: buildHistorySamples({ rhr: 56 }) });
  expect(text.split('\n')).toContain(
    'rhr:56.000000|55.000000|0.000000|20|0.674491|-6.744908|-7|above',
  );
});

test('never writes a negative zero', () => {
  expect(formatToday({ samples: buildHistorySamples({ hrv: [50 - 1e-9] }) })).not.toContain('-0.0');
});

test('has no night lines for a pending reading', () => {
  expect(formatToday({ samples: null })).toBe(
    'reading:2026-03-10|pending|-|-|-|0|0|-|480|-|false\nchange:\ntext:No score yet',
  );
});

test.each([
  ['freezing', { nowMs: toMs('12:00') }],
  ['the sleep target', { sleepTargetMin: 481 }],
  ['the reset date', { baselineResetAt: '2025-01-01' }],
  ['the time of sleep', { samples: buildHistorySamples({ wakeTime: '06:00' }) }],
  ['a value', { samples: buildHistorySamples({ hrv: [50, 50, 50.001] }) }],
])('changes with %s, although the score does not', (_, options) => {
  expect(formatToday(options)).not.toBe(formatToday());
});
