import Holidays from 'date-holidays';

import type { Company } from '@scheduling/domain/api/company';
import type { Period } from '@scheduling/domain/shifts/period';
import { toDateTime } from '@scheduling/domain/time/calendar';
import type { DateRange } from '@scheduling/domain/time/day-number';

/** Ids are a country code, or a country and state code such as "DE-HH". */
export function listHolidayRegions(): { id: string; name: string }[] {
  const holidays = new Holidays();
  return Object.entries(holidays.getCountries('en')).flatMap(([country, countryName]) => [
    { id: country, name: countryName },
    ...Object.entries({ ...holidays.getStates(country, 'en') }).map(([state, stateName]) => ({
      id: `${country}-${state}`,
      name: `${countryName}: ${stateName}`,
    })),
  ]);
}

export function listPublicHolidays(
  { holidayRegion, timeZone }: Company,
  { fromDate, untilDate }: DateRange,
): Period[] {
  if (!holidayRegion) return [];
  const [country = '', state] = holidayRegion.split('-');
  const holidays = new Holidays({ country, state }, { timezone: timeZone, types: ['public'] });

  const periods = [];
  // A shift on the last day of a year runs into the next.
  for (let year = toDateTime(fromDate).year; year <= toDateTime(untilDate).year + 1; year++) {
    periods.push(
      ...holidays
        .getHolidays(year)
        .map(({ start, end }) => ({ startAt: start.toISOString(), endAt: end.toISOString() })),
    );
  }
  return periods;
}
