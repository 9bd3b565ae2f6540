import { DateTime } from 'luxon';

/** Server processes run on the system clock. Periods with different indexes are days apart. */
export function buildFuturePeriod(index = 0) {
  const start = DateTime.utc()
    .startOf('day')
    .plus({ days: 2 * (index + 1), hours: 8 });
  return { startAt: start.toISO(), endAt: start.plus({ hours: 8 }).toISO() };
}
