import type { DailyTimes } from '../shifts/daily-period';
import { type Occurrence, toTypedPeriod } from '../shifts/typed-period';
import {
  addDays,
  type CalendarDate,
  type ClockTime,
  type Instant,
  MILLISECONDS_PER_MINUTE,
} from '../time/calendar';
import { memoizeZoneLookup } from '../time/memoize-zone-lookup';
import { parseClockTime } from '../time/wall-clock';

import { type Cell, toText } from './cells';
import { splitDateAndTime } from './dates';

export interface TimeCell {
  time: ClockTime;
  /** The time as it is written. */
  timeText: string;
  occurrence?: Occurrence;
  /** Set when the cell also holds a date. */
  dateText?: string;
}

/** A start and an end, and how each is written. */
export type TimeRange = DailyTimes & { startText: string; endText: string };

export const MINUTES_PER_DAY = 24 * 60;
const OCCURRENCE_PATTERN = / \((first|second)\)$/;

/** A time cell that has lost its format holds the fraction of a day. */
function formatDayFraction(fraction: number): ClockTime {
  const time = Math.round(fraction * MINUTES_PER_DAY) * MILLISECONDS_PER_MINUTE;
  return new Date(time).toISOString().slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:mm'.length);
}

export function parseTimeCell(cell: Cell): TimeCell | undefined {
  const isDayFraction = typeof cell === 'number' && cell > 0 && cell < 1;
  const text = isDayFraction ? formatDayFraction(cell) : toText(cell);
  const occurrence = OCCURRENCE_PATTERN.exec(text)?.[1] as Occurrence | undefined;
  const dateTimeText = text.replace(OCCURRENCE_PATTERN, '');
  const { dateText, timeText = dateTimeText } = splitDateAndTime(dateTimeText) ?? {};
  const time = parseClockTime(timeText);
  return time ? { time, timeText, occurrence, dateText } : undefined;
}

export function hasMeridiem(timeText: string): boolean {
  return /[ap]\.?m/i.test(timeText);
}

/** The date on which `timeText` of `date` falls: "24:00" is the next day's 00:00. */
export function getDateOfTime(date: CalendarDate, timeText: string): CalendarDate {
  return timeText.startsWith('24') && parseClockTime(timeText) === '00:00'
    ? addDays(date, 1)
    : date;
}

/** "18:00", or "02:30 (second)" on the night that the clocks go back. */
export const formatTimeCell = memoizeZoneLookup((instant: Instant, zone): string => {
  const { startTime, startOccurrence } = toTypedPeriod({ startAt: instant, endAt: instant }, zone);
  return startOccurrence ? `${startTime} (${startOccurrence})` : startTime;
});

/** Reads "06-14", "6:00 – 14:00" or "10 pm to 6 am". */
export function parseTimeRange(text: string): TimeRange | undefined {
  const timeTexts = text.split(/[-–—]| to | bis /i).map((timeText) => timeText.trim());
  const [startText = '', endText = ''] = timeTexts;
  // "2-10pm" may start at 02:00 or at 14:00.
  if (timeTexts.length !== 2 || hasMeridiem(startText) !== hasMeridiem(endText)) return undefined;
  const [startTime, endTime] = timeTexts.map(parseClockTime);
  return startTime && endTime ? { startTime, endTime, startText, endText } : undefined;
}

/** Also reads a split shift, such as "06-10 / 16-20" or "06-10 16-20". */
export function parseTimeRanges(text: string): TimeRange[] | undefined {
  const ranges = text.split(/[,;/&+]|(?<=\d) (?=\d)/).map(parseTimeRange);
  return ranges.every((range) => range !== undefined) ? ranges : undefined;
}
