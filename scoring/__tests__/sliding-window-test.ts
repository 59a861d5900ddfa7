import { ascending, median } from 'd3-array';
import fc from 'fast-check';

import { SlidingWindow } from '../sliding-window';
import { getSortedMad } from '../statistics';

const OPTIONS = { seed: 1, numRuns: 300 };
const values = fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 1, maxLength: 70 });

it('returns the sorted values since any day, whichever way the start moves', () => {
  fc.assert(
    fc.property(values, fc.array(fc.nat(75), { minLength: 1 }), (dailyValues, startDays) => {
      const window = new SlidingWindow();
      dailyValues.forEach((value, epochDay) => window.appendValue(epochDay, value));
      for (const startDay of startDays) {
        const expected = dailyValues.slice(startDay).sort(ascending);
        expect(window.getSortedValuesSince(startDay)).toEqual(expected);
      }
    }),
    OPTIONS,
  );
});

it('computes the same MAD as its definition', () => {
  fc.assert(
    fc.property(values, (unsorted) => {
      const expected = median(unsorted, (value) => Math.abs(value - median(unsorted)));
      expect(getSortedMad([...unsorted].sort(ascending))).toBe(expected);
    }),
    OPTIONS,
  );
});
