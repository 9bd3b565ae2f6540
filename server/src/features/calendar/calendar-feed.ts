import { ICalCalendar, type ICalEventData, ICalEventStatus } from 'ical-generator';

import type { Shift } from '@scheduling/domain/api/shifts';
import { addMilliseconds, MILLISECONDS_PER_DAY } from '@scheduling/domain/time/calendar';

import type { Download, Input, PublicContext } from '../../operation';
import { selectShiftsWithSite } from '../shifts/shift-queries';

const PAST_DAYS = 90;
const REFRESH_HINT_SECONDS = 3_600;

const statusByState = {
  assigned: ICalEventStatus.TENTATIVE,
  confirmed: ICalEventStatus.CONFIRMED,
  cancelled: ICalEventStatus.CANCELLED,
};

function toEvent(
  { id, version, startAt, endAt, state, notes, site }: Shift,
  now: Date,
): ICalEventData {
  return {
    id,
    sequence: version,
    stamp: now,
    start: new Date(startAt),
    end: new Date(endAt),
    status: statusByState[state],
    // Not every calendar hides or marks a cancelled event.
    summary: `${state === 'cancelled' ? 'Cancelled' : 'Shift'}: ${site.name}`,
    location: site.address,
    description: notes || null,
  };
}

export async function getCalendarFeed(
  { services, now }: PublicContext,
  { token }: Input<'getCalendarFeed'>,
): Promise<Download> {
  const shifts = await services.database.runAsSystem(now, async (db) => {
    const { userId } = await db
      .selectFrom('calendarLinks')
      .select('userId')
      .where('tokenHash', '=', services.keyring.hash(token))
      .executeTakeFirstOrThrow();
    const from = addMilliseconds(now, -PAST_DAYS * MILLISECONDS_PER_DAY);
    return selectShiftsWithSite(db)
      .where('userId', '=', userId)
      .where('startAt', '>=', from)
      .orderBy('startAt')
      .execute();
  });
  const calendar = new ICalCalendar({
    name: 'Shifts',
    ttl: REFRESH_HINT_SECONDS,
    events: shifts.map((shift) => toEvent(shift, now)),
  });
  return {
    fileName: 'shifts.ics',
    mimeType: 'text/calendar; charset=utf-8',
    content: `${calendar.toString()}\r\n`,
  };
}
