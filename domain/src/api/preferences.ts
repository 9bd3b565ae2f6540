import { SHIFT_KINDS } from '../auto-fill/problem';

import { defineEndpoints } from './endpoint';
import { boolean, calendarDate, integer, number, uuid } from './primitives';
import { weekdays, withDateRange } from './ranges';
import { type Infer, list, nullable, object, oneOf, refineField } from './shape';

const monthHours = nullable(number(0, 744));
const dayCount = nullable(integer(1, 31));
const cap = nullable(integer(0, 31));

function findOrderProblem(least: number | null, most: number | null): string | undefined {
  return least !== null && most !== null && most < least
    ? 'Must not be below the minimum'
    : undefined;
}

/** Hours and counts are per calendar month. Null means no limit. */
const terms = object({
  minHours: monthHours,
  maxHours: monthHours,
  minWorkingRun: dayCount,
  maxWorkingRun: dayCount,
  minDaysOffRun: dayCount,
  maxWeekends: cap,
  maxDayShifts: cap,
  maxLateShifts: cap,
  maxNightShifts: cap,
});

const consistentTerms = refineField(
  refineField(terms, 'maxHours', ({ minHours, maxHours }) => findOrderProblem(minHours, maxHours)),
  'maxWorkingRun',
  ({ minWorkingRun, maxWorkingRun }) => findOrderProblem(minWorkingRun, maxWorkingRun),
);

const wishFields = {
  wantsToWork: boolean,
  /** Null means any shift. */
  kind: nullable(oneOf(...SHIFT_KINDS)),
  weekdays,
  fromDate: calendarDate,
  untilDate: nullable(calendarDate),
};

const wish = object({ id: uuid, ...wishFields });
export type Wish = Infer<typeof wish>;

export const preferenceEndpoints = defineEndpoints({
  getWorkingTerms: {
    method: 'GET',
    path: '/admin/users/{id}/terms',
    access: 'manager',
    summary: 'Get the working terms that auto-fill keeps for a person.',
    output: terms,
  },
  setWorkingTerms: {
    method: 'PUT',
    path: '/admin/users/{id}/terms',
    access: 'manager',
    summary: "Replace a person's working terms.",
    input: consistentTerms,
    output: terms,
  },
  listWishes: {
    method: 'GET',
    path: '/wishes',
    access: 'employee',
    summary: "List the caller's wishes that are not yet over.",
    output: list(wish),
  },
  listPersonWishes: {
    method: 'GET',
    path: '/admin/users/{id}/wishes',
    access: 'manager',
    summary: "List a person's wishes that are not yet over.",
    output: list(wish),
  },
  addWish: {
    method: 'POST',
    path: '/wishes',
    access: 'employee',
    summary: 'Wish for or against days or a kind of shift.',
    input: withDateRange(object(wishFields), Infinity),
    output: wish,
  },
  deleteWish: {
    method: 'DELETE',
    path: '/wishes/{id}',
    access: 'employee',
    summary: "Delete one of the caller's wishes.",
  },
});
