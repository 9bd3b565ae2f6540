import { addDays, toDateTime, toInstant } from '../../src/time/calendar';

export const BERLIN = 'Europe/Berlin';

/** `toBerlinInstant('2027-05-15 18:00')` */
export function toBerlinInstant(wallClock: string): string {
  return toInstant(toDateTime(wallClock.replace(' ', 'T'), BERLIN));
}

export function toBerlinDate(wallClock: string): Date {
  return new Date(toBerlinInstant(wallClock));
}

/** `buildPeriod('2027-05-15', '18:00', '02:00')`, in Berlin. An earlier end is the next day's. */
export function buildPeriod(date: string, start: string, end: string) {
  const endDate = end <= start ? addDays(date, 1) : date;
  return {
    startAt: toBerlinInstant(`${date} ${start}`),
    endAt: toBerlinInstant(`${endDate} ${end}`),
  };
}
