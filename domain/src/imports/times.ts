import type { DailyTimes } from '../shifts/daily-period';
import { type Occurrence, toTypedPeriod } from '../shifts/typed-period';
import { type ClockTime, type Instant, MILLISECONDS_PER_MINUTE } from '../time/calendar';
import { memoizeZoneLookup } from '../time/memoize-zone-lookup';
import { parseClockTime } from '../time/wall-clock';

import { type Cell, toText } from './cells';
import { splitDateAndTime } from './dates';

export interface TimeCell {
  time: ClockTime;
  occurrence?: Occurrence;
  /** Set when the cell also holds a date. */
  dateText?: string;
}

const MINUTES_PER_DAY = 24 * 60;
const OCCURRENCE_PATTERN = / \((first|second)\)$/;

/** A time cell that has lost its format holds the fraction of a day. */
function formatDayFraction(fraction: number): ClockTime {
  const time = Math.round(fraction * MINUTES_PER_DAY) * MILLISECONDS_PER_MINUTE;
  return new Date(time).toISOString().slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:mm'.length);
}

export function parseTimeCell(cell: Cell): TimeCell | undefined {
  if (typeof cell === 'number' && cell > 0 && cell < 1) return { time: formatDayFraction(cell) };

  const text = toText(cell);
  const { dateText, timeText = text } = splitDateAndTime(text) ?? {};
  const occurrence = OCCURRENCE_PATTERN.exec(timeText)?.[1] as Occurrence | undefined;
  const time = parseClockTime(timeText.replace(OCCURRENCE_PATTERN, ''));
  return time ? { time, occurrence, dateText } : undefined;
}

/** "18:00", or "02:30 (second)" on the night that the clocks go back. */
export const formatTimeCell = memoizeZoneLookup((instant: Instant, zone): string => {
  const { startTime, startOccurrence } = toTypedPeriod({ startAt: instant, endAt: instant }, zone);
  return startOccurrence ? `${startTime} (${startOccurrence})` : startTime;
});

/** Reads "06-14", "6:00 – 14:00" or "10 pm to 6 am". */
export function parseTimeRange(text: string): DailyTimes | undefined {
  const timeTexts = text.split(/[-–—]| to | bis /i);
  // "2-10pm" may start at 02:00 or at 14:00.
  const meridiemCount = timeTexts.filter((timeText) => /[ap]\.?m/i.test(timeText)).length;
  if (timeTexts.length !== 2 || meridiemCount === 1) return undefined;
  const [startTime, endTime] = timeTexts.map(parseClockTime);
  return startTime && endTime ? { startTime, endTime } : undefined;
}

/** Also reads a split shift, such as "06-10 / 16-20". */
export function parseTimeRanges(text: string): DailyTimes[] | undefined {
  const ranges = text.split(/[,;/&+]/).map(parseTimeRange);
  return ranges.every((range) => range !== undefined) ? ranges : undefined;
}

/** "9-5" and "7-7" are more often meant on a 12-hour clock than as 20 and 24 hours. */
export function mayUseTwelveHourClock(text: string): boolean {
  const [, startHour, endHour] =
    /^([1-9]|1[0-2])(?:[:.]\d\d)? ?[-–] ?([1-9]|1[0-2])(?:[:.]\d\d)?$/.exec(text) ?? [];
  return Number(endHour) <= Number(startHour);
}
