import { type Assignment, isSamePeriod, needsReconfirmation } from './assignment';
import { formatTimeRange, type Period } from './period';
import type { AddressedNotification } from '../api/notifications';
import { toDateTime } from '../time/calendar';

export interface MessageFacts {
  getSiteName: (siteId: string) => string;
  getUserZone: (userId: string) => string;
}

/** `before` is null for a new shift, and `after` for a cancelled one. */
export interface ShiftEvent {
  shiftId: string;
  before: Assignment | null;
  after: Assignment | null;
}

/** "Sat 18:00–02:00, Harbour Gate" */
function describeShift(period: Period, siteName: string, zone: string): string {
  const weekday = toDateTime(period.startAt, zone).toFormat('ccc');
  return `${weekday} ${formatTimeRange(period, zone)}, ${siteName}`;
}

/** "Sat 18:00–02:00, Harbour Gate (15 May)" */
export function describeDatedShift(period: Period, siteName: string, zone: string): string {
  const date = toDateTime(period.startAt, zone).toFormat('d LLL');
  return `${describeShift(period, siteName, zone)} (${date})`;
}

function getChangeTitle(before: Assignment, after: Assignment): string {
  if (before.siteId === after.siteId) return 'Shift time changed';
  return isSamePeriod(before, after) ? 'Shift site changed' : 'Shift time and site changed';
}

/** One message for each person whom the event concerns, in their own time zone. */
export function buildShiftMessages(
  { shiftId, before, after }: ShiftEvent,
  facts: MessageFacts,
): AddressedNotification[] {
  const describe = (shift: Assignment, format = describeDatedShift) =>
    format(shift, facts.getSiteName(shift.siteId), facts.getUserZone(shift.userId));
  const address = ({ userId }: Assignment, title: string, body: string) => ({
    userId,
    title,
    body,
    data: { shiftId },
  });

  if (before && before.userId === after?.userId) {
    return needsReconfirmation(before, after)
      ? [
          address(
            after,
            getChangeTitle(before, after),
            `${describe(after)}. Was ${describe(before)}.`,
          ),
        ]
      : [address(after, 'Shift notes changed', describe(after))];
  }

  const messages = [];
  if (before)
    messages.push(
      address(before, after ? 'Taken off a shift' : 'Shift cancelled', describe(before)),
    );
  if (after) messages.push(address(after, 'New shift', describe(after, describeShift)));
  return messages;
}
