import type { Qualification } from '../api/qualifications';
import type { CalendarDate } from '../time/calendar';

export function findValidityProblem({
  grantedOn,
  validUntil,
}: {
  grantedOn: CalendarDate;
  validUntil?: Qualification['validUntil'];
}): string | undefined {
  return validUntil && validUntil < grantedOn
    ? 'Must not be before the date it was granted'
    : undefined;
}
