import { createHash } from 'node:crypto';

/** Pseudo-random values that depend only on the seed and the order of the calls. */
export class SeededRandom {
  private callCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns a number in [minimum, maximum). */
  nextNumber(minimum: number, maximum: number): number {
    this.callCount += 1;
    const digest = createHash('sha256').update(`${this.seed}:${this.callCount}`).digest();
    return minimum + (digest.readUInt32BE() / 2 ** 32) * (maximum - minimum);
  }

  nextBoolean(probability: number): boolean {
    return this.nextNumber(0, 1) < probability;
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, sortKey: this.nextNumber(0, 1) }))
      .sort((first, second) => first.sortKey - second.sortKey)
      .map(({ item }) => item);
  }
}
