import { checkAccount, checkQualifications, checkTimeOff } from '../../roster/blocking-rules';
import type { Slot, WorkLimits } from '../../roster/facts';
import { MILLISECONDS_PER_HOUR } from '../../time/calendar';
import { getWeekday, getWeekNumber } from '../../time/day-number';
import { countWeekends, includesDay, SATURDAY } from '../maximum-terms';
import type { AutoFillPerson, AutoFillProblem } from '../problem';
import type { PersonRules, Shift } from '../search/model';

import { listDays } from './fair-shares';

export function getRestEnd(end: number, { minRestHours }: WorkLimits): number {
  return end + Math.round(minRestHours * MILLISECONDS_PER_HOUR);
}

/** Returns whether a shift fits around the person's bookings and within what they leave of limits. */
export function createScheduleCheck(
  { bookings, terms }: AutoFillPerson,
  rules: PersonRules,
  { month, limits }: AutoFillProblem,
): (shift: Shift) => boolean {
  const weekendCount = countWeekends(bookings.filter(({ day }) => includesDay(month, day)));
  const exceedsWeekends = weekendCount > (terms?.maxWeekends ?? Infinity);
  const openings = listDays(month).map((day, dayIndex) => {
    if (rules.isBooked[dayIndex] || (exceedsWeekends && getWeekday(day) >= SATURDAY)) return null;
    let minStart = -Infinity;
    let maxRestEnd = Infinity;
    for (const booking of bookings) {
      if (booking.day < day) minStart = Math.max(minStart, getRestEnd(booking.end, limits));
      else maxRestEnd = Math.min(maxRestEnd, booking.start);
    }
    const weekIndex = getWeekNumber(day) - getWeekNumber(month.firstDay);
    const maxDuration = Math.min(rules.duration.max, rules.maxWeekDurations[weekIndex] ?? 0);
    return { minStart, maxRestEnd, maxDuration };
  });

  return ({ day, start, restEnd, duration, kind }) => {
    const opening = openings[day];
    if (!opening || rules.kinds[kind]?.max === 0) return false;
    return (
      start >= opening.minStart && restEnd <= opening.maxRestEnd && duration <= opening.maxDuration
    );
  };
}

/**
 * Returns, for a slot, whether a person's account, time off and qualifications allow it. Those
 * rules read only the slot's days, so each is asked once per person and span of days.
 */
export function createBlockerCheck(personCount: number) {
  const resultsByKey = new Map<string, (boolean | undefined)[]>();
  const memoizeRule = (key: string, findObjections: (person: AutoFillPerson) => string[]) => {
    const results = resultsByKey.get(key) ?? new Array<boolean | undefined>(personCount);
    resultsByKey.set(key, results);
    return { results, findObjections };
  };

  return (slot: Slot) => {
    const span = `${slot.firstDay}/${slot.lastDay}`;
    const rules = [
      ...slot.requiredQualifications.map((name) => {
        const narrowSlot = { ...slot, requiredQualifications: [name] };
        return memoizeRule(`${span}/${name}`, (person) => checkQualifications(narrowSlot, person));
      }),
      memoizeRule(span, (person) => [...checkAccount(slot, person), ...checkTimeOff(slot, person)]),
    ];
    return (person: AutoFillPerson, personIndex: number) =>
      rules.every(
        ({ results, findObjections }) =>
          (results[personIndex] ??= findObjections(person).length === 0),
      );
  };
}
