import type { AddressedNotification } from '../api/notifications';
import { groupBy } from '../collections/group-by';
import { formatCount } from '../text/format-count';
import { toDateTime } from '../time/calendar';
import { formatDateRange, formatDayOfMonth } from '../time/format';

import { type Assignment, isSamePeriod, needsReconfirmation } from './assignment';
import { getStartDate } from './daily-period';
import { formatTimeRange, type Period } from './period';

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
  const date = formatDayOfMonth(getStartDate(period, zone));
  return `${describeShift(period, siteName, zone)} (${date})`;
}

function getChangeTitle(before: Assignment, after: Assignment): string {
  if (before.siteId === after.siteId) return 'Shift time changed';
  return isSamePeriod(before, after) ? 'Shift site changed' : 'Shift time and site changed';
}

/** One message for each person whom the event concerns, in their own time zone. */
function describeEvent(
  { shiftId, before, after }: ShiftEvent,
  facts: MessageFacts,
): AddressedNotification[] {
  const formatShift = (shift: Assignment, format = describeDatedShift) =>
    format(shift, facts.getSiteName(shift.siteId), facts.getUserZone(shift.userId));
  const buildMessage = ({ userId }: Assignment, title: string, body: string) => ({
    userId,
    title,
    body,
    data: { shiftId },
  });

  if (before && before.userId === after?.userId) {
    return needsReconfirmation(before, after)
      ? [
          buildMessage(
            after,
            getChangeTitle(before, after),
            `${formatShift(after)}. Was ${formatShift(before)}.`,
          ),
        ]
      : [buildMessage(after, 'Shift notes changed', formatShift(after))];
  }

  const messages = [];
  if (before)
    messages.push(
      buildMessage(before, after ? 'Taken off a shift' : 'Shift cancelled', formatShift(before)),
    );
  if (after) messages.push(buildMessage(after, 'New shift', formatShift(after, describeShift)));
  return messages;
}

/** "12 new shifts", or "1 new shift, 2 cancelled shifts", with the days that they span. */
function summarizeEvents(
  userId: string,
  events: ShiftEvent[],
  zone: string,
): AddressedNotification {
  const dates = events
    .flatMap(({ before, after }) => [before, after])
    .flatMap((shift) => (shift?.userId === userId ? [getStartDate(shift, zone)] : []))
    .sort();
  const newCount = events.filter(({ before }) => before?.userId !== userId).length;
  const removedCount = events.filter(({ after }) => after?.userId !== userId).length;
  const counts = {
    new: newCount,
    changed: events.length - newCount - removedCount,
    cancelled: removedCount,
  };

  return {
    userId,
    title: Object.entries(counts)
      .filter(([, count]) => count > 0)
      .map(([kind, count]) => formatCount(count, `${kind} shift`))
      .join(', '),
    body: formatDateRange({ fromDate: dates.at(0) ?? '', untilDate: dates.at(-1) ?? '' }),
    data: { screen: removedCount === events.length ? 'month' : 'open-shifts' },
  };
}

/** One message for each person whom the events concern: the event itself, or a summary of several. */
export function buildShiftMessages(
  events: ShiftEvent[],
  facts: MessageFacts,
): AddressedNotification[] {
  const concerns = events.flatMap((event) =>
    [...new Set([event.before?.userId, event.after?.userId])].flatMap((userId) =>
      userId ? [{ userId, event }] : [],
    ),
  );
  return [...groupBy(concerns, ({ userId }) => userId)].flatMap(([userId, group]) =>
    group.length === 1
      ? describeEvent(group[0].event, facts).filter((message) => message.userId === userId)
      : summarizeEvents(
          userId,
          group.map(({ event }) => event),
          facts.getUserZone(userId),
        ),
  );
}
