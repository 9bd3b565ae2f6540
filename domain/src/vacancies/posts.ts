import type { CoverNeed } from '../api/cover';
import { buildDailyPeriods } from '../shifts/daily-period';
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

function appliesOn({ fromDate, untilDate, weekdays }: CoverNeed, date: CalendarDate): boolean {
  return (
    fromDate <= date &&
    (untilDate === null || date <= untilDate) &&
    weekdays.includes(getWeekday(toDayNumber(date)))
  );
}

export function listPosts(need: CoverNeed, dates: CalendarDate[], siteZone: string): Post[] {
  const posts = [];
  for (const date of dates.filter((candidate) => appliesOn(need, candidate))) {
    let postIndex = 0;
    for (const { startAt, endAt } of buildDailyPeriods(date, need, siteZone)) {
      for (let head = 0; head < need.headcount; head++) {
        posts.push({
          id: buildPostId(need.id, toDayNumber(date), postIndex++),
          start: Date.parse(startAt),
          end: Date.parse(endAt),
        });
      }
    }
  }
  return posts;
}
