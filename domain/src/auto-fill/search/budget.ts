/** Roughly a millisecond of work. */
const MOVES_PER_POLL = 200;

/** Counts work in moves, a move being one day of one person's row planned, and polls the caller. */
export class Budget {
  private moveCount = 0;
  private nextPollCount = 0;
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
    if (this.moveCount >= this.nextPollCount) this.poll();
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
    this.nextPollCount = this.moveCount + MOVES_PER_POLL;
  }
}
