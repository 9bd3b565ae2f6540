import type { Objection } from '../api/roster';
import { groupBy } from '../collections/group-by';
import { checkQualifications } from '../roster/blocking-rules';
import type { PersonFacts, Slot, WorkLimits } from '../roster/facts';
import { findObjections } from '../roster/rule-engine';
import { formatCount } from '../text/format-count';

const hindrances: Partial<Record<Objection['code'], string>> = {
  shift_overlap: 'working then',
  time_off: 'on time off',
  short_rest: 'resting',
  week_hours: "at the week's hour limit",
  consecutive_days: 'at the limit of days in a row',
};

const FEW_PEOPLE = 5;

function describeHindrance(slot: Slot, person: PersonFacts, limits: WorkLimits): string {
  const [objection] = findObjections(slot, person, limits);
  return (objection && hindrances[objection.code]) ?? 'held back by their working terms';
}

function describeShare(count: number, total: number): string {
  if (count < total) return formatCount(count, 'is', 'are');
  return ['they are', 'both are'][total - 1] ?? 'all are';
}

/** "Only 2 people hold First aid, and both are resting" */
export function explainVacancy(
  slot: Slot,
  people: readonly PersonFacts[],
  limits: WorkLimits,
): string {
  const names = slot.requiredQualifications.join(' and ');
  const holders = people.filter((person) => checkQualifications(slot, person).length === 0);
  if (holders.length === 0)
    return names ? `Nobody holds ${names} on that day` : 'There are no active employees';

  const who = names
    ? `${formatCount(holders.length, 'person holds', 'people hold')} ${names}`
    : formatCount(holders.length, 'person is employed', 'people are employed');
  const shares = [...groupBy(holders, (person) => describeHindrance(slot, person, limits))].map(
    ([hindrance, { length }]) => `${describeShare(length, holders.length)} ${hindrance}`,
  );
  return `${holders.length <= FEW_PEOPLE ? 'Only ' : ''}${who}${shares.length === 1 ? ', and' : ':'} ${shares.join(', ')}`;
}
