import { assessBand, getDecimalCount, getScoreLevel } from '../interpretation';

test.each([
  [0, 39, 'Well below baseline'],
  [40, 54, 'Below baseline'],
  [55, 69, 'Near baseline'],
  [70, 84, 'Above baseline'],
  [85, 100, 'Well above baseline'],
])('scores from %i to %i are "%s"', (minScore, maxScore, label) => {
  expect(getScoreLevel(minScore).label).toBe(label);
  expect(getScoreLevel(maxScore).label).toBe(label);
});

test.each([
  ['hrv', 'above', 'better'],
  ['hrv', 'below', 'worse'],
  ['sleep', 'above', 'better'],
  ['sleep', 'below', 'worse'],
  ['rhr', 'above', 'worse'],
  ['rhr', 'below', 'better'],
  ['rhr', 'normal', 'normal'],
])('%s in the band "%s" is "%s"', (input, band, assessment) => {
  expect(assessBand({ input, band })).toBe(assessment);
});

test.each([
  ['hrv', 52.5, 50, 1],
  ['hrv', 47.5, 50, 1],
  ['hrv', 52.6, 50, 0],
  ['rhr', 57, 60, 1],
  ['rhr', 56, 60, 0],
  ['rhr', 60, null, 0],
  ['sleep', 200, 480, 1],
])('%s of %d against a baseline of %s shows %i decimals', (input, value, baseline, count) => {
  expect(getDecimalCount({ input, value, baseline })).toBe(count);
});
