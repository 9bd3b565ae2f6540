/** Counts work in moves, and asks the caller how much of the budget they have spent. */
export class Budget {
  private moveCount = 0;
  private fraction = 0;

  constructor(private readonly getSpentFraction: (moveCount: number) => number) {
    this.poll();
  }

  get spentFraction(): number {
    return this.fraction;
  }

  isExhausted(): boolean {
    return this.fraction >= 1;
  }

  addMoves(moveCount: number): void {
    this.moveCount += moveCount;
    this.poll();
  }

  /** Like `map`, but the result is cut short if the budget runs out. */
  mapUntilExhausted<Item, Result>(
    items: Item[],
    mapItem: (item: Item, index: number) => Result,
  ): Result[] {
    const results = [];
    for (const [index, item] of items.entries()) {
      this.poll();
      if (this.isExhausted()) break;
      results.push(mapItem(item, index));
    }
    return results;
  }

  /** For work that takes time but makes no moves. */
  poll(): void {
    this.fraction = Math.max(this.fraction, this.getSpentFraction(this.moveCount));
  }
}
