import {
  findCandidateInstants,
  type Occurrence,
  type ResolvedPeriod,
  resolveTypedPeriod,
  type TypedPeriod,
} from '../shifts/typed-period';
import {
  addDays,
  type CalendarDate,
  type ClockTime,
  getCalendarDate,
  type Instant,
  toDateTime,
} from '../time/calendar';
import { formatDate } from '../time/format';
import { memoizeZoneLookup } from '../time/memoize-zone-lookup';

import type { Questionnaire } from './questions';

/** Away from a clock change a fixed offset gives the same instants, without asking Intl. */
const simplifyZone = memoizeZoneLookup((date: CalendarDate, zone): string => {
  const formatOffset = (dayCount: number) =>
    toDateTime(addDays(date, dayCount), zone).toFormat('ZZ');
  const offset = formatOffset(-1);
  return offset === formatOffset(3) ? `UTC${offset}` : zone;
});

/** Returns a `resolveTypedPeriod` that asks about a time that happens twice. */
export function createPeriodResolver(questionnaire: Questionnaire) {
  // A roster repeats the same few times.
  const periodByKey = new Map<string, ResolvedPeriod>();

  function askOccurrence(time: ClockTime, [, repeatedInstant]: Instant[], zone: string) {
    if (!repeatedInstant) return undefined;
    const date = getCalendarDate(repeatedInstant, zone);
    return questionnaire.askQuestion({
      id: `time:${date} ${time}`,
      type: 'choice',
      text: `The clocks go back on ${formatDate(date)}. Which ${time} is meant?`,
      options: [
        { value: 'first', label: 'Before the change' },
        { value: 'second', label: 'After the change' },
      ],
    }) as Occurrence | undefined;
  }

  function resolvePeriod(typed: TypedPeriod, zone: string): ResolvedPeriod {
    const resolved = resolveTypedPeriod(typed, simplifyZone(typed.date, zone));
    if (resolved.period) return resolved;
    const { starts, ends } = findCandidateInstants(typed, zone);
    const startOccurrence = typed.startOccurrence ?? askOccurrence(typed.startTime, starts, zone);
    const endOccurrence = typed.endOccurrence ?? askOccurrence(typed.endTime, ends, zone);
    return resolveTypedPeriod({ ...typed, startOccurrence, endOccurrence }, zone);
  }

  return (typed: TypedPeriod, zone: string): ResolvedPeriod => {
    const { date, startTime, endTime, startOccurrence, endOccurrence } = typed;
    const key = [zone, date, startTime, endTime, startOccurrence, endOccurrence].join();
    const resolved = periodByKey.get(key) ?? resolvePeriod(typed, zone);
    periodByKey.set(key, resolved);
    return resolved;
  };
}
