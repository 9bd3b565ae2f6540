import { getCoverCost, type Model } from './model';
import { evaluateRow, type Row } from './row';

export interface Roster {
  /** By person. */
  rows: Row[];
  cost: number;
}

/** A tie goes to `newer`, so that later dives start from different rosters. */
export function selectCheaper(older: Roster, newer: Roster): Roster {
  return newer.cost <= older.cost ? newer : older;
}

/** Combines one row for each person, leaving out shifts that would be a forbidden surplus. */
export function assembleRoster(model: Model, candidateRows: Row[]): Roster {
  const loads = new Int32Array(model.shifts.length);
  const rows = candidateRows.map((row, personIndex) => {
    const shiftIndexes = row.shiftIndexes.filter(
      (index) => getCoverCost(model.shifts[index]!, loads[index]! + 1) < Infinity,
    );
    for (const index of shiftIndexes) loads[index]!++;
    return shiftIndexes.length === row.shiftIndexes.length
      ? row
      : evaluateRow(model, model.people[personIndex]!, shiftIndexes);
  });
  const rowCost = rows.reduce((total, { cost }) => total + cost, 0);
  const coverCost = model.shifts.reduce(
    (total, shift, index) => total + getCoverCost(shift, loads[index]!),
    0,
  );
  return { rows, cost: rowCost + coverCost };
}
