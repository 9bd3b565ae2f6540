import { MILLISECONDS_PER_HOUR, toDateTime } from '../time/calendar';
import { memoizeZoneLookup } from '../time/memoize-zone-lookup';

import type { ShiftKind } from './problem';

const NOON_HOUR = 12;
const NIGHT_HOUR = 1;

const getHourOfDay = memoizeZoneLookup((time: number, zone: string) => {
  const { hour, minute } = toDateTime(new Date(time).toISOString(), zone);
  return hour + minute / 60;
});

/** A night shift is on at 01:00. Any other is late if it starts at noon or after. */
export function getShiftKind(
  { start, end }: { start: number; end: number },
  zone: string,
): ShiftKind {
  const startHour = getHourOfDay(start, zone);
  const hoursUntilNight = (NIGHT_HOUR + 24 - startHour) % 24;
  if (hoursUntilNight < (end - start) / MILLISECONDS_PER_HOUR) return 'night';
  return startHour >= NOON_HOUR ? 'late' : 'day';
}
