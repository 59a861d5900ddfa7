import { bisectLeft } from 'd3-array';

/**
 * A series of daily values, with those of one range of days kept sorted. Consecutive baselines
 * differ by one night, so moving the range costs far less than sorting each baseline.
 */
export class SlidingWindow {
  private readonly entries: { epochDay: number; value: number }[] = [];
  /** The values of `entries` from `startIndex` to the end, ascending. */
  private readonly sortedValues: number[] = [];
  private startIndex = 0;

  /** `epochDay` must be later than that of every earlier call. */
  appendValue(epochDay: number, value: number): void {
    this.entries.push({ epochDay, value });
    this.insertSorted(value);
  }

  /** Returns the values from `startDay` on, ascending. The next call changes the result. */
  getSortedValuesSince(startDay: number): readonly number[] {
    const { entries, sortedValues } = this;
    while (this.startIndex > 0 && entries[this.startIndex - 1].epochDay >= startDay) {
      this.startIndex -= 1;
      this.insertSorted(entries[this.startIndex].value);
    }
    while (this.startIndex < entries.length && entries[this.startIndex].epochDay < startDay) {
      sortedValues.splice(sortedValues.indexOf(entries[this.startIndex].value), 1);
      this.startIndex += 1;
    }
    return sortedValues;
  }

  private insertSorted(value: number): void {
    this.sortedValues.splice(bisectLeft(this.sortedValues, value), 0, value);
  }
}
