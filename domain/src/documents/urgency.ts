import type { Document } from '../api/documents';
import { getTrafficLight } from '../credentials/expiry';
import type { CalendarDate } from '../time/calendar';

type RankedDocument = Pick<Document, 'review' | 'replacedAt' | 'expiresOn' | 'warnDays'>;

const STATUSES_BY_URGENCY = ['expired', 'rejected', 'expiring', 'valid', 'replaced'] as const;

/** A rejected or replaced document no longer counts, whatever its expiry date. */
export function getDocumentStatus(
  document: RankedDocument,
  today: CalendarDate,
): (typeof STATUSES_BY_URGENCY)[number] {
  if (document.replacedAt !== null) return 'replaced';
  return document.review === 'rejected' ? 'rejected' : getTrafficLight(document, today);
}

export function needsRenewal(document: RankedDocument, today: CalendarDate): boolean {
  return ['expired', 'expiring'].includes(getDocumentStatus(document, today));
}

export function sortByUrgency<Item extends RankedDocument>(
  documents: Item[],
  today: CalendarDate,
): Item[] {
  const getRank = (document: Item) =>
    STATUSES_BY_URGENCY.indexOf(getDocumentStatus(document, today));
  const getExpiryTime = ({ expiresOn }: Item) =>
    expiresOn ? Date.parse(expiresOn) : Number.MAX_SAFE_INTEGER;
  return [...documents].sort(
    (first, second) =>
      getRank(first) - getRank(second) || getExpiryTime(first) - getExpiryTime(second),
  );
}
