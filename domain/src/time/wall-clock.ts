import {
  addDays,
  type CalendarDate,
  type ClockTime,
  getToday,
  type Instant,
  toDateTime,
  toInstant,
} from './calendar';

/**
 * The instants at which the clocks in `zone` show `time` on `date`, earliest first: none when they
 * skip it in spring, and two when they repeat it in autumn. luxon alone would guess in both cases.
 */
export function findInstants(date: CalendarDate, time: ClockTime, zone: string): Instant[] {
  const dateTime = toDateTime(`${date}T${time}`, zone);
  if (dateTime.toFormat('HH:mm') !== time) return [];
  return dateTime.getPossibleOffsets().map(toInstant).sort();
}

/** Reads a time as people type it: "6", "0600", "6.30", "18:00:00" or "6 pm". */
export function parseClockTime(typedTime: string): ClockTime | undefined {
  const match = /^(\d{1,2})(?:[:.h]?([0-5]\d))?(?::00)?\s*(?:h|uhr|([ap])\.?m\.?)?$/.exec(
    typedTime.trim().toLowerCase(),
  );
  if (!match) return undefined;
  const [, hourText, minutes = '00', meridiem] = match;
  let hour = Number(hourText);
  if (hour > (meridiem ? 12 : 24) || (hour === 24 && minutes !== '00')) return undefined;
  if (meridiem) hour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  return `${String(hour % 24).padStart(2, '0')}:${minutes}`;
}

/** The next moment, within a day, at which the clocks in `zone` show `time`. */
export function findNextInstant(time: ClockTime, now: Date, zone: string): Instant | undefined {
  const today = getToday(now, zone);
  return [today, addDays(today, 1)]
    .flatMap((date) => findInstants(date, time, zone))
    .find((instant) => Date.parse(instant) > now.getTime());
}
