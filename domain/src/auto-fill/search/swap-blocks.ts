import type { Budget } from './budget';
import type { Model } from './model';
import type { Random } from './random';
import { assembleRoster, type Roster } from './roster';
import { evaluateRow, getSuccessionCost, type Row } from './row';

const MAX_BLOCK_LENGTH = 14;
/** A swap takes about a quarter of the time of a move. */
const SWAPS_PER_MOVE = 4;
const SWAPS_PER_POLL = 100;
const INITIAL_TEMPERATURE = 0.5;

/** `endDay` is excluded. */
interface Block {
  firstDay: number;
  endDay: number;
}

interface SwapOptions {
  personIndexes: number[];
  swapCount: number;
  random: Random;
  budget: Budget;
}

/** The shifts of `row`, with those of `donor` in `block`. Null if rest is too short at a seam. */
function spliceRow(
  model: Model,
  row: Row,
  donor: Row,
  { firstDay, endDay }: Block,
): number[] | null {
  const spliced: number[] = [];
  const isLegal =
    appendBlock(model, spliced, row, { firstDay: 0, endDay: firstDay }) &&
    appendBlock(model, spliced, donor, { firstDay, endDay }) &&
    appendBlock(model, spliced, row, { firstDay: endDay, endDay: model.dayCount });
  return isLegal ? spliced : null;
}

function appendBlock(model: Model, target: number[], source: Row, block: Block): boolean {
  const seam = target.length;
  for (const shiftIndex of source.shiftIndexes) {
    const { day } = model.shifts[shiftIndex]!;
    if (day >= block.endDay) break;
    if (day >= block.firstDay) target.push(shiftIndex);
  }
  if (seam === 0 || seam === target.length) return true;
  return (
    getSuccessionCost(model, model.shifts[target[seam - 1]!]!, model.shifts[target[seam]!]!) <
    Infinity
  );
}

/**
 * Anneals by swapping blocks of days between two people. Cover stays as it is, so this improves the
 * small costs of a tight roster, where no row can change alone.
 */
export function swapBlocks(
  model: Model,
  roster: Roster,
  { personIndexes, swapCount, random, budget }: SwapOptions,
): Roster {
  if (personIndexes.length < 2) return roster;
  const rows = [...roster.rows];
  const startFraction = budget.spentFraction;
  for (let count = 1; count <= swapCount && !budget.isExhausted(); count++) {
    if (count % SWAPS_PER_POLL === 0) budget.addMoves(SWAPS_PER_POLL / SWAPS_PER_MOVE);
    const left = personIndexes[Math.floor(random() * personIndexes.length)]!;
    const right = personIndexes[Math.floor(random() * personIndexes.length)]!;
    if (left === right) continue;
    const firstDay = Math.floor(random() * model.dayCount);
    const block = { firstDay, endDay: firstDay + Math.floor(MAX_BLOCK_LENGTH ** random()) };

    const leftShifts = spliceRow(model, rows[left]!, rows[right]!, block);
    const rightShifts = leftShifts && spliceRow(model, rows[right]!, rows[left]!, block);
    if (!rightShifts) continue;
    const leftRow = evaluateRow(model, model.people[left]!, leftShifts);
    if (leftRow.cost === Infinity) continue;
    const rightRow = evaluateRow(model, model.people[right]!, rightShifts);

    const progress = Math.max(
      count / swapCount,
      (budget.spentFraction - startFraction) / (1 - startFraction),
    );
    const tolerance = -INITIAL_TEMPERATURE * (1 - progress) ** 2 * Math.log(1 - random());
    if (leftRow.cost + rightRow.cost <= rows[left]!.cost + rows[right]!.cost + tolerance) {
      rows[left] = leftRow;
      rows[right] = rightRow;
    }
  }
  return assembleRoster(model, rows);
}
