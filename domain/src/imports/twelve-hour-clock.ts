import type { DailyTimes } from '../shifts/daily-period';
import type { ClockTime } from '../time/calendar';
import { parseClockTime } from '../time/wall-clock';

import { quoteText } from './cells';
import type { Questionnaire } from './questions';
import { hasMeridiem, MINUTES_PER_DAY, type TimeRange } from './times';

/** An hour from 1 to 12 with no leading zero, and no am or pm. */
const UNMARKED_TIME_PATTERN = /^(?:[1-9]|1[0-2])(?:[:.]\d\d)?$/;
const EARLIEST_USUAL_START = '05:00';
const MAX_USUAL_MINUTES = 12 * 60;

const isUnmarked = (text: string) => UNMARKED_TIME_PATTERN.test(text);
const toMinutes = (time: ClockTime) => Number(time.slice(0, 2)) * 60 + Number(time.slice(-2));
const formatTimes = ({ startTime, endTime }: DailyTimes) => `${startTime}-${endTime}`;

export function usesTwentyFourHourClock(text: string): boolean {
  return !isUnmarked(text) && !hasMeridiem(text);
}

export function hasUsualLength({ startTime, endTime }: DailyTimes): boolean {
  const nextDayMinutes = endTime <= startTime ? MINUTES_PER_DAY : 0;
  return toMinutes(endTime) + nextDayMinutes - toMinutes(startTime) <= MAX_USUAL_MINUTES;
}

function listPossibleTimes(text: string): ClockTime[] {
  const texts = isUnmarked(text) ? [`${text} am`, `${text} pm`] : [text];
  return texts.flatMap((candidate) => parseClockTime(candidate) ?? []);
}

/** The times as written and, if those make an unusual shift, the usual ones on a 12-hour clock. */
function listReadings({ startText, endText, ...written }: TimeRange): DailyTimes[] {
  const startsEarly = isUnmarked(startText) && written.startTime < EARLIEST_USUAL_START;
  if (
    [startText, endText].some(usesTwentyFourHourClock) ||
    (hasUsualLength(written) && !startsEarly)
  )
    return [written];
  const otherReadings = listPossibleTimes(startText)
    .flatMap((startTime) => listPossibleTimes(endText).map((endTime) => ({ startTime, endTime })))
    .filter((times) => hasUsualLength(times) && formatTimes(times) !== formatTimes(written));
  return [written, ...otherReadings];
}

/** Asks about times such as "9-5" and "2-10". Returns undefined until there is an answer. */
export function resolveTimeRange(
  range: TimeRange,
  { askQuestion }: Questionnaire,
): DailyTimes | undefined {
  const readings = listReadings(range);
  if (readings.length === 1) return readings[0];
  const text = `${range.startText}-${range.endText}`;
  const answer = askQuestion({
    id: `clock:${text}`,
    type: 'choice',
    text: `Which times does ${quoteText(text)} mean?`,
    options: readings.map((times) => ({
      value: formatTimes(times),
      label: `${times.startTime} to ${times.endTime}`,
    })),
  });
  return readings.find((times) => formatTimes(times) === answer);
}
