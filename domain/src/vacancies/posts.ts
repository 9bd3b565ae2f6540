import type { CoverNeed } from '../api/cover';
import { buildDailyPeriods } from '../shifts/daily-period';
import type { CalendarDate } from '../time/calendar';
import { getWeekday, toDayNumber } from '../time/day-number';

import { buildPostIdSuffix, getIdPrefix } from './vacancy-id';

/** Epoch milliseconds. */
export interface Interval {
  start: number;
  end: number;
}

/** The need for one person at one site for one shift. */
export interface Post extends Interval {
  id: string;
}

/** Lists the posts of needs on `dates`. Most needs share their times, which are resolved once. */
export function createPostLister(
  dates: CalendarDate[],
): (needs: CoverNeed[], siteZone: string) => Post[] {
  const templatesByKey = new Map<string, ReturnType<typeof listPostTemplates>>();

  function getTemplates(need: CoverNeed, zone: string) {
    const key = [need.startTime, need.endTime, need.headcount, zone].join();
    const templates =
      templatesByKey.get(key) ?? dates.flatMap((date) => listPostTemplates(need, date, zone));
    templatesByKey.set(key, templates);
    return templates;
  }

  return (needs, siteZone) => {
    const posts = [];
    for (const need of needs.filter((candidate) =>
      dates.some((date) => isInForce(candidate, date)),
    )) {
      const idPrefix = getIdPrefix(need.id);
      for (const { date, weekday, idSuffix, start, end } of getTemplates(need, siteZone)) {
        if (isInForce(need, date) && need.weekdays.includes(weekday))
          posts.push({ id: idPrefix + idSuffix, start, end });
      }
    }
    return posts;
  };
}

function isInForce({ fromDate, untilDate }: CoverNeed, date: CalendarDate): boolean {
  return fromDate <= date && (untilDate === null || date <= untilDate);
}

function listPostTemplates(need: CoverNeed, date: CalendarDate, zone: string) {
  const day = toDayNumber(date);
  return buildDailyPeriods(date, need, zone)
    .flatMap((period) => Array.from({ length: need.headcount }, () => period))
    .map(({ startAt, endAt }, postIndex) => ({
      date,
      weekday: getWeekday(day),
      idSuffix: buildPostIdSuffix(day, postIndex),
      start: Date.parse(startAt),
      end: Date.parse(endAt),
    }));
}
