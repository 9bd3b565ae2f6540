import type { Company } from '@scheduling/domain/api/company';
import type { Period } from '@scheduling/domain/shifts/period';
import { toDateTime } from '@scheduling/domain/time/calendar';
import type { DateRange } from '@scheduling/domain/time/day-number';

/** The library takes about 30 MB and 0.3 s to load, which most processes never need to spend. */
async function importHolidays() {
  return (await import('date-holidays')).default;
}

/** Ids are a country code, or a country and state code such as "DE-HH". */
export async function listHolidayRegions(): Promise<{ id: string; name: string }[]> {
  const Holidays = await importHolidays();
  const holidays = new Holidays();
  return Object.entries(holidays.getCountries('en')).flatMap(([country, countryName]) => [
    { id: country, name: countryName },
    ...Object.entries({ ...holidays.getStates(country, 'en') }).map(([state, stateName]) => ({
      id: `${country}-${state}`,
      name: `${countryName}: ${stateName}`,
    })),
  ]);
}

export async function listPublicHolidays(
  { holidayRegion, timeZone }: Company,
  { fromDate, untilDate }: DateRange,
): Promise<Period[]> {
  if (!holidayRegion) return [];
  const Holidays = await importHolidays();
  const [country = '', state] = holidayRegion.split('-');
  const holidays = new Holidays({ country, state }, { timezone: timeZone, types: ['public'] });

  const periods = [];
  // Both a shift and a holiday of several days can run into the next year.
  for (let year = toDateTime(fromDate).year - 1; year <= toDateTime(untilDate).year + 1; year++) {
    periods.push(
      ...holidays
        .getHolidays(year)
        .map(({ start, end }) => ({ startAt: start.toISOString(), endAt: end.toISOString() })),
    );
  }
  return periods;
}
