import { MILLISECONDS_PER_HOUR } from '../../time/calendar';
import { getWeekNumber } from '../../time/day-number';
import { countWeekends, includesDay, sumDurations, TERM_BY_KIND } from '../maximum-terms';
import { type AutoFillPerson, type AutoFillProblem, SHIFT_KINDS } from '../problem';
import { createQuota, type PersonRules } from '../search/model';

import { COSTS } from './costs';
import { type FairShare, listDays } from './fair-shares';

type Period = Pick<AutoFillProblem, 'month' | 'limits'>;

function listRunCosts(minLength: number): number[] {
  return Array.from({ length: Math.max(2, minLength) }, (_, length) =>
    length < minLength ? COSTS.unmetMinimum : COSTS.singleDay,
  );
}

function toRunRules({ bookings, terms }: AutoFillPerson, { month, limits }: Period) {
  const days = listDays(month);
  const bookedDays = new Set(bookings.map(({ day }) => day));
  const countBookedNeighbours = (day: number, step: 1 | -1) => {
    let count = 0;
    while (bookedDays.has(day + step * (count + 1))) count++;
    return count;
  };
  const maxRun = Math.min(limits.maxConsecutiveDays, terms?.maxWorkingRun ?? Infinity);
  const lastBookedDay = Math.max(...[...bookedDays].filter((day) => day < month.firstDay));
  const daysOffBefore = Math.min(days.length, month.firstDay - 1 - lastBookedDay);
  return {
    isBooked: days.map((day) => bookedDays.has(day)),
    runBefore: daysOffBefore > 0 ? -daysOffBefore : countBookedNeighbours(month.firstDay, -1),
    maxRuns: days.map((day) => maxRun - countBookedNeighbours(day, 1)),
    workRunCosts: listRunCosts(terms?.minWorkingRun ?? 1),
    offRunCosts: listRunCosts(terms?.minDaysOffRun ?? 1),
  };
}

/** Bookings may exceed `maxHours` already, which leaves nothing. */
function getRemainingDuration(maxHours: number, bookings: AutoFillPerson['bookings']): number {
  return Math.max(0, Math.round(maxHours * MILLISECONDS_PER_HOUR) - sumDurations(bookings));
}

function toQuotas(
  { bookings, terms }: AutoFillPerson,
  { month }: Period,
  fairShare: FairShare,
  averageDuration: number,
) {
  const inMonth = bookings.filter(({ day }) => includesDay(month, day));
  const bookedDuration = sumDurations(inMonth);
  const max = getRemainingDuration(terms?.maxHours ?? Infinity, inMonth);
  const min = Math.min(max, getRemainingDuration(terms?.minHours ?? 0, inMonth));
  const maxWeekends = Math.max(terms?.maxWeekends ?? Infinity, countWeekends(inMonth));
  return {
    duration: createQuota({
      min,
      max,
      shortfallCost: COSTS.unmetMinimum / averageDuration,
      target: Math.min(
        max,
        Math.max(min > 0 ? min : -Infinity, fairShare.duration - bookedDuration),
      ),
      deviationCost: COSTS.unfairShare / averageDuration ** 2,
    }),
    weekends: createQuota({
      max: maxWeekends,
      target: Math.min(maxWeekends, fairShare.weekendCount),
      deviationCost: COSTS.unfairShare,
    }),
    kinds: SHIFT_KINDS.map((kind) => {
      const bookedCount = inMonth.filter((booking) => booking.kind === kind).length;
      return createQuota({
        max: Math.max(0, (terms?.[TERM_BY_KIND[kind]] ?? Infinity) - bookedCount),
        ...(kind === 'night' && {
          target: fairShare.nightCount - bookedCount,
          deviationCost: COSTS.unfairShare,
        }),
      });
    }),
  };
}

/** The work limits and the person's terms, less what their bookings use up. */
export function toPersonRules(
  person: AutoFillPerson,
  period: Period,
  fairShare: FairShare,
  averageDuration: number,
): PersonRules {
  const weeks = new Set(listDays(period.month).map(getWeekNumber));
  return {
    ...toRunRules(person, period),
    ...toQuotas(person, period, fairShare, averageDuration),
    maxWeekDurations: [...weeks].map((week) =>
      getRemainingDuration(
        period.limits.maxWeekHours,
        person.bookings.filter(({ day }) => getWeekNumber(day) === week),
      ),
    ),
  };
}
