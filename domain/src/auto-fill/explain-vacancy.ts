import type { Objection } from '../api/roster';
import { groupBy } from '../collections/group-by';
import { checkQualifications } from '../roster/blocking-rules';
import type { WorkLimits } from '../roster/facts';
import { findObjections } from '../roster/rule-engine';
import { formatCount } from '../text/format-count';

import { exceedsTerms } from './allowed-assignments';
import type { AutoFillPerson, Demand } from './problem';

const hindrances: Partial<Record<Objection['code'], string>> = {
  shift_overlap: 'working then',
  time_off: 'on time off',
  short_rest: 'resting',
  week_hours: "at the week's hour limit",
  consecutive_days: 'at the limit of days in a row',
};

const FEW_PEOPLE = 5;

function describeHindrance(demand: Demand, person: AutoFillPerson, limits: WorkLimits): string {
  const [objection] = findObjections(demand.slot, person, limits);
  if (objection) return hindrances[objection.code] ?? 'not available';
  if (exceedsTerms(demand, person)) return 'held back by their working terms';
  // The search gives a person at most one shift a day.
  if (person.bookings.some(({ day }) => day === demand.slot.day))
    return 'on another shift that day';
  return 'free but not placed by the search';
}

function describeShare(count: number, total: number): string {
  if (count < total) return formatCount(count, 'is', 'are');
  return ['they are', 'both are'][total - 1] ?? 'all are';
}

/** "Only 2 people hold First aid, and both are resting" */
export function explainVacancy(
  demand: Demand,
  people: readonly AutoFillPerson[],
  limits: WorkLimits,
): string {
  const { slot } = demand;
  const names = slot.requiredQualifications.join(' and ');
  const holders = people.filter((person) => checkQualifications(slot, person).length === 0);
  if (holders.length === 0)
    return names ? `Nobody holds ${names} on that day` : 'There are no active employees';

  const who = names
    ? `${formatCount(holders.length, 'person holds', 'people hold')} ${names}`
    : formatCount(holders.length, 'person is employed', 'people are employed');
  const shares = [...groupBy(holders, (person) => describeHindrance(demand, person, limits))].map(
    ([hindrance, { length }]) => `${describeShare(length, holders.length)} ${hindrance}`,
  );
  return `${holders.length <= FEW_PEOPLE ? 'Only ' : ''}${who}${shares.length === 1 ? ', and' : ':'} ${shares.join(', ')}`;
}
