import type { Model, Person } from '../model';
import type { Row } from '../row';
import { countNewWeekend, extendRun } from '../runs';

const MAX_UNITS_PER_SHIFT = 6;
/** Matters where a unit is a whole shift, and a wider corridor costs little. */
const EXTRA_RADIUS_IN_UNITS = 2;

/**
 * The running totals that a planned row may have at the start of each day. Keeping them near those
 * of a guide row makes planning linear in the horizon, yet lets work move across all of it.
 */
export interface Corridor {
  unitWidth: number;
  weekendWidth: number;
  /** By day, with one more entry for the end of the horizon. */
  minUnits: Int32Array;
  minWeekends: Int32Array;
  /** The duration of a row that ends on the corridor's lower edge. */
  minDuration: number;
  unitDuration: number;
}

interface CorridorOptions {
  guide: Row;
  /** Centres the corridor on steady progress to this share of the target duration, not on `guide`. */
  targetShare?: number;
  /** In longest shifts. */
  durationRadius: number;
  weekendRadius: number;
}

/** Durations are counted in whole units. Where that rounds, the beam search still counts exactly. */
export interface DurationScale {
  unitDuration: number;
  /** By shift. */
  units: number[];
  longestUnits: number;
}

function getGreatestCommonDivisor(left: number, right: number): number {
  return right === 0 ? left : getGreatestCommonDivisor(right, left % right);
}

export function createDurationScale({ shifts }: Model): DurationScale {
  const durations = shifts.map(({ duration }) => duration);
  const longest = durations.reduce((left, right) => Math.max(left, right), 1);
  const divisor = durations.reduce(getGreatestCommonDivisor, 0);
  const unitDuration = Math.max(divisor, Math.ceil(longest / MAX_UNITS_PER_SHIFT));
  return {
    unitDuration,
    units: durations.map((duration) => Math.round(duration / unitDuration)),
    longestUnits: longest / unitDuration,
  };
}

function traceRow(
  model: Model,
  person: Person,
  scale: DurationScale,
  row: Pick<Row, 'shiftIndexes' | 'duration'>,
) {
  const units = [0];
  const weekends = [0];
  let run = person.runBefore;
  let position = 0;
  for (let day = 0; day < model.dayCount; day++) {
    const shiftIndex = position < row.shiftIndexes.length ? row.shiftIndexes[position]! : -1;
    const hasShift = shiftIndex >= 0 && model.shifts[shiftIndex]!.day === day;
    const isWorking = hasShift || person.isBooked[day]!;
    if (hasShift) position++;
    units.push(units[day]! + (hasShift ? scale.units[shiftIndex]! : 0));
    weekends.push(weekends[day]! + (isWorking ? countNewWeekend(model, day, run) : 0));
    run = extendRun(run, isWorking);
  }
  return { units, weekends, roundingError: row.duration - units.at(-1)! * scale.unitDuration };
}

function traceTargets(model: Model, person: Person, scale: DurationScale, targetShare: number) {
  const isAvailable = new Uint8Array(model.dayCount);
  for (const shiftIndex of person.shiftIndexes) isAvailable[model.shifts[shiftIndex]!.day] = 1;
  const dayCounts = [0];
  for (const increment of isAvailable) dayCounts.push(dayCounts.at(-1)! + increment);
  const shares = dayCounts.map((dayCount) => dayCount / Math.max(1, dayCounts.at(-1)!));
  const maxUnits = dayCounts.at(-1)! * scale.longestUnits;
  const units = targetShare * Math.min(maxUnits, person.duration.target / scale.unitDuration);
  return {
    units: shares.map((share) => Math.round(share * units)),
    // Booked weekends cannot be given up, so the corridor must not stay below them.
    weekends: traceRow(model, person, scale, { shiftIndexes: [], duration: 0 }).weekends.map(
      (bookedCount, day) =>
        Math.max(bookedCount, Math.round(shares[day]! * person.weekends.target)),
    ),
    roundingError: 0,
  };
}

function fitBand(centres: number[], radius: number, max: number) {
  const width = Math.min(2 * radius, max) + 1;
  const lowerEdges = centres.map((centre) =>
    Math.max(0, Math.min(centre - radius, max + 1 - width)),
  );
  return { width, lowerEdges: new Int32Array(lowerEdges) };
}

export function createCorridor(
  model: Model,
  person: Person,
  scale: DurationScale,
  { guide, targetShare, durationRadius, weekendRadius }: CorridorOptions,
): Corridor {
  const { unitDuration, longestUnits } = scale;
  const unitRadius = Math.round(durationRadius * longestUnits) + EXTRA_RADIUS_IN_UNITS;
  const centre =
    targetShare === undefined
      ? traceRow(model, person, scale, guide)
      : traceTargets(model, person, scale, targetShare);
  const maxUnits = Math.floor((person.duration.max - centre.roundingError) / unitDuration);
  const units = fitBand(centre.units, unitRadius, maxUnits);
  const weekends = fitBand(centre.weekends, weekendRadius, person.weekends.max);
  return {
    unitWidth: units.width,
    weekendWidth: weekends.width,
    minUnits: units.lowerEdges,
    minWeekends: weekends.lowerEdges,
    minDuration: units.lowerEdges.at(-1)! * unitDuration + centre.roundingError,
    unitDuration,
  };
}
