import type { Model, Person, Shift } from '../model';
import type { Random } from '../random';
import type { Row } from '../row';

/**
 * Allows each capped kind on the days that `guide` has it, and on as many random others as its cap
 * has room for. No row of the allowed shifts can then exceed a cap.
 */
export function createRationing(model: Model, person: Person, guide: Row, random: Random) {
  const { dayCount } = model;
  const isAllowed = new Uint8Array(person.kinds.length * dayCount);
  for (const shiftIndex of guide.shiftIndexes) {
    const { kind, day } = model.shifts[shiftIndex]!;
    isAllowed[kind * dayCount + day] = 1;
  }
  person.kinds.forEach(({ max }, kind) => {
    let remainingCount = max - guide.kindCounts[kind]!;
    for (let day = 0; day < dayCount; day++) {
      if (random() * (dayCount - day) >= remainingCount) continue;
      isAllowed[kind * dayCount + day] = 1;
      remainingCount--;
    }
  });
  return ({ kind, day }: Shift) => isAllowed[kind * dayCount + day] === 1;
}
