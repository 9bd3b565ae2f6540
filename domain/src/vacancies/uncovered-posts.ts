import { groupBy } from '../collections/group-by';
import { MILLISECONDS_PER_DAY } from '../time/calendar';

import type { Interval, Post } from './posts';
import { buildVacancyId } from './vacancy-id';

export interface OneOffPost extends Post {
  /** The shifts with its times that were there when it was added. It asks for one more. */
  earlierShiftCount: number;
}

/**
 * The posts and shifts that start in the result determine the vacancies that start in `window`. A
 * vacancy's post can start a day before it, and whatever overlaps that post another day earlier.
 */
export function getDeterminingWindow({ start, end }: Interval): Interval {
  return { start: start - 2 * MILLISECONDS_PER_DAY, end: end + MILLISECONDS_PER_DAY };
}

function subtractInterval(interval: Interval, removed: Interval): Interval[] {
  if (removed.end <= interval.start || interval.end <= removed.start) return [interval];
  const parts = [
    { start: interval.start, end: removed.start },
    { start: removed.end, end: interval.end },
  ];
  return parts.filter(({ start, end }) => start < end);
}

/** Lets shifts with other times cover what they can: two halves fill a post, and a 24-hour shift two. */
function coverPartially(posts: Post[], staffing: Interval[]): Post[] {
  const upcomingTime = [...staffing].sort((first, second) => second.start - first.start);
  let spareTime: Interval[] = [];

  return posts.flatMap((post) => {
    const laterCount = upcomingTime.findLastIndex(({ start }) => start >= post.end) + 1;
    spareTime = spareTime
      .concat(upcomingTime.splice(laterCount))
      .filter(({ end }) => end > post.start);
    if (spareTime.length === 0) return post;

    let gaps: Interval[] = [post];
    spareTime = spareTime.flatMap((spare) => {
      const unusedTime = gaps.reduce(
        (rest, gap) => rest.flatMap((part) => subtractInterval(part, gap)),
        [spare],
      );
      gaps = gaps.flatMap((gap) => subtractInterval(gap, spare));
      return unusedTime;
    });
    return gaps.map(({ start, end }, partIndex) => ({
      id: buildVacancyId(post.id, partIndex),
      start,
      end,
    }));
  });
}

/** The parts of one site's posts that nobody covers. A one-off post needs a shift with its exact times. */
export function findUncoveredPosts(posts: Post[], oneOffPosts: OneOffPost[], staffing: Interval[]) {
  const staffingByStart = groupBy(staffing, ({ start }) => start);

  function takeExactMatch({ start, end }: Post, reservedCount = 0): boolean {
    const shifts: Interval[] = staffingByStart.get(start) ?? [];
    const match = shifts.filter((shift) => shift.end === end)[reservedCount];
    if (match) shifts.splice(shifts.indexOf(match), 1);
    return match !== undefined;
  }

  // The latest one-off post has the fewest shifts to choose from, so it is matched first.
  const oneOff = [...oneOffPosts]
    .sort((first, second) => second.earlierShiftCount - first.earlierShiftCount)
    .filter((post) => !takeExactMatch(post, post.earlierShiftCount));
  const unmatchedPosts = posts
    .filter((post) => !takeExactMatch(post))
    .sort((first, second) => first.start - second.start);
  return {
    oneOff,
    recurring: coverPartially(unmatchedPosts, [...staffingByStart.values()].flat()),
  };
}
