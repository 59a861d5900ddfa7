export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Rounds ties towards positive infinity. Unlike `Math.round`, it never returns -0. */
export function roundHalfUp(value: number): number {
  return Math.floor(value + 0.5);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return roundHalfUp(value * scale) / scale;
}

/** `sortedValues` must be ascending and not empty. */
export function getSortedMedian(sortedValues: readonly number[]): number {
  const upperIndex = Math.floor(sortedValues.length / 2);
  return sortedValues.length % 2 === 1
    ? sortedValues[upperIndex]
    : (sortedValues[upperIndex - 1] + sortedValues[upperIndex]) / 2;
}

/**
 * Returns the median absolute deviation of `sortedValues`, which must be ascending and not empty.
 * Deviations shrink from both ends towards the median, so they are visited largest first.
 */
export function getSortedMad(sortedValues: readonly number[]): number {
  const median = getSortedMedian(sortedValues);
  const count = sortedValues.length;
  let lowIndex = 0;
  let highIndex = count - 1;
  let deviation = 0;
  let previousDeviation = 0;
  for (let step = 0; step <= count / 2; step += 1) {
    const lowDeviation = median - sortedValues[lowIndex];
    const highDeviation = sortedValues[highIndex] - median;
    previousDeviation = deviation;
    if (lowDeviation > highDeviation) {
      deviation = lowDeviation;
      lowIndex += 1;
    } else {
      deviation = highDeviation;
      highIndex -= 1;
    }
  }
  return count % 2 === 1 ? deviation : (deviation + previousDeviation) / 2;
}

/**
 * Rounds `values` to integers that add up to `total`, which must be their rounded sum. The largest
 * remainders round up, and the lower index wins a tie.
 */
export function roundByLargestRemainder(values: number[], total: number): number[] {
  const integers = values.map(Math.floor);
  const remainders = values.map((value, index) => value - integers[index]);
  const deficit = total - integers.reduce((sum, integer) => sum + integer, 0);
  for (let step = 0; step < deficit; step += 1) {
    const index = remainders.indexOf(Math.max(...remainders));
    integers[index] += 1;
    remainders[index] = -1;
  }
  return integers;
}
