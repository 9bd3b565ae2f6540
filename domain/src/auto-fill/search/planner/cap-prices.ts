import { getQuotaCost, type Person } from '../model';
import type { Row } from '../row';

const INITIAL_STEP = 1;
const MIN_STEP = 0.02;
const MAX_STEP = 30;
const STEP_GROWTH = 1.6;
const STEP_DECAY = 0.4;

/** A Lagrange multiplier: the charge per unit that keeps the cheapest row within one cap. */
class CapPrice {
  value = 0;
  private step = INITIAL_STEP;
  private direction = 0;

  /** The step grows until the sign of `excess` changes, and then shrinks as in a bisection. */
  adjust(excess: number): void {
    const direction = Math.sign(excess);
    if (direction === 0 || (direction < 0 && this.value === 0)) return;
    const factor = direction === this.direction ? STEP_GROWTH : STEP_DECAY;
    this.step = Math.min(MAX_STEP, Math.max(MIN_STEP, this.step * factor));
    this.direction = direction;
    this.value = Math.max(0, this.value + direction * this.step);
  }
}

/** Linear stand-ins for the limits that the cost-to-go table has no dimension for. */
export interface Charges {
  /** By kind, per shift. */
  kinds: Float64Array;
  /** By week, per unit of duration. */
  weeks: Float64Array;
  /** A legal row's cost is at least its charged cost plus this. */
  offset: number;
  /** By kind: whether one shift more or fewer of it may decide which row is best. */
  bindingKinds: boolean[];
}

/** A week's price is spread over this share of its limit, which is about one shift. */
const SHIFT_SHARE_OF_WEEK = 0.2;

/** One person's multipliers. They carry over from one plan to the next. */
export class CapPrices {
  private readonly kinds: CapPrice[];
  private readonly weeks: CapPrice[];

  constructor(private readonly person: Person) {
    this.kinds = person.kinds.map(() => new CapPrice());
    this.weeks = person.maxWeekDurations.map(() => new CapPrice());
  }

  /** A kind's deviation cost is replaced by its tangent at the count that `guide` has. */
  getCharges(guide: Row): Charges {
    let offset = 0;
    const kinds = this.person.kinds.map((quota, kind) => {
      const { value } = this.kinds[kind]!;
      const count = guide.kindCounts[kind]!;
      const slope = 2 * quota.deviationCost * (count - quota.target);
      offset += getQuotaCost(quota, count) - slope * count - (value > 0 ? value * quota.max : 0);
      return value + slope;
    });
    const weeks = this.person.maxWeekDurations.map((maxDuration, week) => {
      const { value } = this.weeks[week]!;
      offset -= value / SHIFT_SHARE_OF_WEEK;
      return value > 0 ? value / (SHIFT_SHARE_OF_WEEK * maxDuration) : 0;
    });
    const bindingKinds = this.person.kinds.map(
      ({ max, deviationCost }, kind) =>
        deviationCost > 0 || kinds[kind]! > 0 || guide.kindCounts[kind] === max,
    );
    return { kinds: new Float64Array(kinds), weeks: new Float64Array(weeks), offset, bindingKinds };
  }

  /** `uncappedRow` is the cheapest row at the current charges when the caps are ignored. */
  adjust(uncappedRow: Row): void {
    const { kinds, maxWeekDurations } = this.person;
    this.kinds.forEach((price, kind) => {
      price.adjust(uncappedRow.kindCounts[kind]! - kinds[kind]!.max);
    });
    this.weeks.forEach((price, week) => {
      price.adjust(uncappedRow.weekDurations[week]! - maxWeekDurations[week]!);
    });
  }
}
