import type { Shift } from './model';
import type { Row } from './row';

export interface Pricing {
  /** How much a shift's price rises per person missing. */
  penalty: number;
  /**
   * How much a shift's price rises for a person per share that they hold of it. At 0 people settle
   * on mixes of rows; as it nears `penalty`, each mix collapses into one row.
   */
  reinforcement: number;
  /** Added to the price of a shift that is short of people, above its true cost. */
  shortageBonus?: number;
}

/** Prices each shift by its cover, as the gradient of an augmented Lagrangian. */
export class CoverPrices {
  /** By shift, as seen by the person whose own shares are added. */
  readonly prices: Float64Array;
  private readonly minPrices: Float64Array;
  private readonly maxPrices: Float64Array;
  private readonly shortages: Float64Array;
  private readonly multipliers: Float64Array;
  private readonly ownShares: Float64Array;
  private penalty = NaN;
  private reinforcement = NaN;
  private shortageBonus = NaN;

  constructor(shifts: Shift[]) {
    this.prices = new Float64Array(shifts.length);
    this.minPrices = Float64Array.from(shifts, ({ surplusCost }) => -surplusCost);
    this.maxPrices = Float64Array.from(shifts, ({ shortageCost }) => shortageCost);
    this.shortages = Float64Array.from(shifts, ({ headcount }) => headcount);
    this.multipliers = new Float64Array(shifts.length);
    this.ownShares = new Float64Array(shifts.length);
  }

  /** How fast a price falls as its viewer takes more of the shift. */
  get curvature(): number {
    return this.penalty - this.reinforcement;
  }

  /** The number of people missing, over all shifts. */
  countShortages(): number {
    return Math.round(this.shortages.reduce((total, shortage) => total + Math.max(0, shortage), 0));
  }

  setPricing({ penalty, reinforcement, shortageBonus = 0 }: Pricing): void {
    this.penalty = penalty;
    this.reinforcement = reinforcement;
    this.shortageBonus = shortageBonus;
    for (let index = 0; index < this.prices.length; index++) this.updatePrice(index);
  }

  addCover({ shiftIndexes }: Row, weight: number): void {
    for (const index of shiftIndexes) {
      this.shortages[index]! -= weight;
      this.updatePrice(index);
    }
  }

  addOwnShare({ shiftIndexes }: Row, weight: number): void {
    for (const index of shiftIndexes) {
      this.ownShares[index]! += weight;
      this.updatePrice(index);
    }
  }

  /** Makes part of each shift's penalty permanent, so that a lasting shortage keeps getting dearer. */
  updateMultipliers(rate: number): void {
    const { multipliers, shortages, penalty } = this;
    for (let index = 0; index < multipliers.length; index++) {
      const multiplier = multipliers[index]!;
      const price = this.clampPrice(index, multiplier + penalty * shortages[index]!);
      multipliers[index] = multiplier + rate * (price - multiplier);
      this.updatePrice(index);
    }
  }

  private updatePrice(index: number): void {
    const shortage = this.shortages[index]!;
    const price =
      this.multipliers[index]! +
      this.penalty * shortage +
      this.reinforcement * (this.ownShares[index]! - 0.5);
    const bonus = this.shortageBonus > 0 && shortage > 0.5 ? this.shortageBonus : 0;
    this.prices[index] = this.clampPrice(index, price) + bonus;
  }

  private clampPrice(index: number, price: number): number {
    if (price < this.minPrices[index]!) return this.minPrices[index]!;
    return price > this.maxPrices[index]! ? this.maxPrices[index]! : price;
  }
}
