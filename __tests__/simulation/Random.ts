import seedrandom from 'seedrandom';

export type WeightedItems<Item> = [weight: number, item: Item][];

export class Random {
  private readonly getFraction: () => number;

  constructor(seed: number) {
    this.getFraction = seedrandom(String(seed));
  }

  getBoolean(probability: number): boolean {
    return this.getFraction() < probability;
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.getInteger(0, items.length - 1)];
  }

  pickWeighted<Item>(items: WeightedItems<Item>): Item {
    const totalWeight = items.reduce((sum, [weight]) => sum + weight, 0);
    let remainingWeight = this.getFraction() * totalWeight;
    return items.find(([weight]) => (remainingWeight -= weight) < 0)![1];
  }
}
