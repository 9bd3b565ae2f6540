import type { Document } from '../api/documents';
import type { Qualification } from '../api/qualifications';
import { getTrafficLight } from '../credentials/expiry';
import type { CalendarDate } from '../time/calendar';

import { getNameKey } from './name-key';

export function isDueForRenewal(
  { validUntil, warnDays, withdrawnOn, isRenewed }: Qualification,
  today: CalendarDate,
): boolean {
  if (isRenewed || withdrawnOn) return false;
  return getTrafficLight({ expiresOn: validUntil, warnDays }, today) !== 'valid';
}

/** True if the document is a certificate with the qualification's name and a later expiry date. */
export function isRenewalOf(
  { type, title, expiresOn }: Pick<Document, 'type' | 'title' | 'expiresOn'>,
  { name, validUntil }: Qualification,
): boolean {
  const expiresLater = expiresOn !== null && validUntil !== null && expiresOn > validUntil;
  return type === 'certificate' && expiresLater && getNameKey(title) === getNameKey(name);
}
