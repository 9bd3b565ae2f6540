import type { Qualification } from '../api/qualifications';
import type { CalendarDate } from '../time/calendar';

/** The form in which two spellings of one qualification's name are equal. */
export function getNameKey(name: string): string {
  // An iPhone's keyboard turns ' into ’, and a word processor - into –.
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Pd}_'‘’]+/gu, '');
}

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
