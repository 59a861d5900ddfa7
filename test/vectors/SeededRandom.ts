import { randomLcg } from 'd3-random';

/** Draws reproducible values. `getInteger` includes both of its bounds. */
export class SeededRandom {
  private readonly getUniform: () => number;

  constructor(seed: number) {
    // Consecutive integer seeds would give almost equal first values.
    this.getUniform = randomLcg((seed * Math.SQRT2) % 1);
  }

  getNumber(min: number, max: number): number {
    return min + this.getUniform() * (max - min);
  }

  getInteger(min: number, max: number): number {
    return Math.floor(this.getNumber(min, max + 1));
  }

  getBoolean(probability: number): boolean {
    return this.getUniform() < probability;
  }

  selectItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(0, items.length - 1)];
  }
}
