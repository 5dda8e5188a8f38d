import { SimpleFaker } from '@faker-js/faker';

/** Every chance in a run comes from here, so that its seed repeats it. */
export class Dice {
  private readonly faker = new SimpleFaker();
  private count = 0;

  constructor(private readonly seed: number) {
    this.faker.seed(seed);
  }

  /** Counted, so that a trace is easy to read. */
  readonly id = () =>
    `${String(this.seed).padStart(8, '0')}-0000-4000-8000-${String(++this.count).padStart(12, '0')}`;

  /** No other call gives the same, so a value names the edit that wrote it. */
  text() {
    return `Text ${++this.count}`;
  }

  below(limit: number) {
    return this.faker.number.int(limit - 1);
  }

  chance(probability: number) {
    return this.faker.number.float() < probability;
  }

  pick<T>(items: readonly T[]): T {
    return items[this.below(items.length || 1)];
  }

  /** The name of one of `choices`, by their weights. */
  choose<Name extends string>(choices: Record<Name, readonly [number, unknown]>) {
    const entries = Object.entries<readonly [number, unknown]>(choices);
    return this.faker.helpers.weightedArrayElement(
      entries.map(([name, [weight]]) => ({ weight, value: name as Name })),
    );
  }
}
