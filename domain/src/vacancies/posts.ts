import type { CoverNeed } from '../api/cover';
import { buildDailyPeriods, type DailyTimes } from '../shifts/daily-period';
import type { CalendarDate } from '../time/calendar';
import { getWeekday, toDayNumber } from '../time/day-number';
import { buildPostId } from './vacancy-id';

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
): (need: CoverNeed, siteZone: string) => Post[] {
  const daysByTimes = new Map<string, ReturnType<typeof resolveDay>[]>();

  return (need, siteZone) => {
    const { fromDate, untilDate, weekdays, headcount } = need;
    const key = `${need.startTime} ${need.endTime} ${siteZone}`;
    const days = daysByTimes.get(key) ?? dates.map((date) => resolveDay(date, need, siteZone));
    daysByTimes.set(key, days);

    const posts = [];
    for (const { date, day, intervals } of days) {
      if (date < fromDate || date > (untilDate ?? date) || !weekdays.includes(getWeekday(day)))
        continue;
      let postIndex = 0;
      for (const { start, end } of intervals) {
        for (let count = 0; count < headcount; count++) {
          posts.push({ id: buildPostId(need.id, day, postIndex++), start, end });
        }
      }
    }
    return posts;
  };
}

function resolveDay(date: CalendarDate, times: DailyTimes, zone: string) {
  const intervals = buildDailyPeriods(date, times, zone).map(({ startAt, endAt }) => ({
    start: Date.parse(startAt),
    end: Date.parse(endAt),
  }));
  return { date, day: toDayNumber(date), intervals };
}
