import { scoreMornings } from '@/test/builders/mornings';
import { buildBaselineSamples } from '@/test/builders/samples';
import { TODAY, TOMORROW } from '@/test/builders/time';

import { countNightsUntilBaseline } from '../baseline-status';
import { addDays } from '../calendar';

function countNights(samples, baselineResetAt = null) {
  const nights = scoreMornings({ samples }).map(({ night }) => night);
  return countNightsUntilBaseline({ nights, today: TODAY, baselineResetAt, requiredNights: 14 });
}

test('the first score follows the night after the 14th', () => {
  expect(countNights(buildBaselineSamples(10, { date: TODAY }))).toBe(5);
});

test('nights that leave the baseline before it is complete do not count', () => {
  expect(countNights(buildBaselineSamples(13, { date: addDays(TODAY, -47) }))).toBe(15);
});

test('nights before a pending reset do not count', () => {
  expect(countNights(buildBaselineSamples(10, { date: TODAY }), TOMORROW)).toBe(15);
});
