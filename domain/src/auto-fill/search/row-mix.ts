import type { CoverPrices } from './cover-prices';
import { getReducedCost, type Row } from './row';

/** The curvature is an upper bound, because clamped prices do not move, so steps are lengthened. */
const OVER_RELAXATION = 1.5;
const TRANSFERS_PER_PLAN = 3;
/** A row without weight is kept for this many plans, since prices often swing back to it. */
const MAX_IDLE_COUNT = 2;
const EPSILON = 1e-9;

interface Column {
  row: Row;
  weight: number;
  reducedCost: number;
  idleCount: number;
}

/** Returns a row whose reduced cost is below that of `guide`, if it finds one. */
type ImproveRow = (guide: Row) => Row | null;

/** One person's rows, with weights that sum to 1. Each row covers its shifts by its weight. */
export class RowMix {
  private columns: Column[] = [];

  constructor(
    private readonly cover: CoverPrices,
    row: Row,
  ) {
    this.setRow(row);
  }

  getHeaviestRow(): Row {
    return this.columns.reduce((left, right) => (right.weight > left.weight ? right : left)).row;
  }

  setRow(row: Row): void {
    for (const column of this.columns) this.cover.addCover(column.row, -column.weight);
    this.columns = [{ row, weight: 1, reducedCost: 0, idleCount: 0 }];
    this.cover.addCover(row, 1);
  }

  /** The expensive move: adds a new row, and moves weight to it. */
  replan(improveRow: ImproveRow): void {
    this.addOwnShares(1);
    const row = improveRow(this.findCheapestColumn().row);
    for (const column of this.columns)
      column.idleCount = column.weight > 0 ? 0 : column.idleCount + 1;
    this.columns = this.columns.filter(({ idleCount }) => idleCount <= MAX_IDLE_COUNT);
    if (row) this.columns.push({ row, weight: 0, reducedCost: 0, idleCount: 0 });
    for (let count = 0; count < TRANSFERS_PER_PLAN; count++) this.transferWeight();
    this.addOwnShares(-1);
  }

  /** The cheap move: moves weight between the rows at hand. */
  rebalance(): void {
    if (this.columns.length === 1) return;
    this.addOwnShares(1);
    this.transferWeight();
    this.addOwnShares(-1);
  }

  private addOwnShares(sign: 1 | -1): void {
    for (const { row, weight } of this.columns) {
      if (weight > 0) this.cover.addOwnShare(row, sign * weight);
    }
  }

  /** Also updates every column's `reducedCost`. */
  private findCheapestColumn(): Column {
    let cheapest = this.columns[0]!;
    for (const column of this.columns) {
      column.reducedCost = getReducedCost(column.row, this.cover.prices);
      if (column.reducedCost < cheapest.reducedCost) cheapest = column;
    }
    return cheapest;
  }

  /** A pairwise Frank-Wolfe step: from the row with the most to gain to the cheapest row. */
  private transferWeight(): void {
    const target = this.findCheapestColumn();
    const curvature = Math.max(EPSILON, this.cover.curvature);
    let source: Column | undefined;
    let bestGain = EPSILON;
    for (const column of this.columns) {
      const saving = column.reducedCost - target.reducedCost;
      const roughStep = saving / (curvature * (column.row.shiftIndexes.length + 1));
      const gain = saving * Math.min(column.weight, roughStep);
      if (gain > bestGain) {
        source = column;
        bestGain = gain;
      }
    }
    if (!source) return;

    const saving = source.reducedCost - target.reducedCost;
    const step = saving / (curvature * countDifferences(source.row, target.row));
    const weight = Math.min(source.weight, OVER_RELAXATION * step);
    this.addWeight(source, -weight);
    this.addWeight(target, weight);
  }

  private addWeight(column: Column, weight: number): void {
    column.weight += weight;
    this.cover.addCover(column.row, weight);
    this.cover.addOwnShare(column.row, weight);
  }
}

/** The number of shifts that are in exactly one of the rows. */
function countDifferences({ shiftIndexes: left }: Row, { shiftIndexes: right }: Row): number {
  let sharedCount = 0;
  let position = 0;
  for (const shiftIndex of left) {
    while (position < right.length && right[position]! < shiftIndex) position++;
    if (position < right.length && right[position] === shiftIndex) sharedCount++;
  }
  return left.length + right.length - 2 * sharedCount;
}
