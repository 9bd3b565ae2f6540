import { touchesDates } from '../shifts/daily-period';
import type { Period } from '../shifts/period';
import { countDaysBetween } from '../time/calendar';
import type { DateRange } from '../time/day-number';

import { markAsNew } from './rows';
import type { ImportedDayOff } from './shift-resolver';

interface StoredPlan {
  approvedTimeOff: DateRange[];
  entries: Period[];
  zone: string;
}

/** Sets the action of one person's days off, and returns the new ones with consecutive days joined. */
export function matchDaysOff(
  daysOff: ImportedDayOff[],
  { approvedTimeOff, entries, zone }: StoredPlan,
): DateRange[] {
  const newDays = daysOff
    .filter(
      ({ date }) =>
        !approvedTimeOff.some(({ fromDate, untilDate }) => fromDate <= date && date <= untilDate),
    )
    .sort((first, second) => countDaysBetween(second.date, first.date));

  const ranges: DateRange[] = [];
  for (const { row, location, date } of newDays) {
    const day = { fromDate: date, untilDate: date };
    markAsNew(row);
    if (entries.some((entry) => touchesDates(entry, day, zone)))
      row.warnings.push({
        ...location,
        message: 'Has a shift on this day, which stays in the plan',
      });

    const lastRange = ranges.at(-1);
    if (lastRange && countDaysBetween(lastRange.untilDate, date) <= 1) lastRange.untilDate = date;
    else ranges.push(day);
  }
  return ranges;
}
