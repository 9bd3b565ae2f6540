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
    const nextStart = upcomingTime.at(-1)?.start ?? Infinity;
    if (spareTime.length === 0 && nextStart >= post.end) return post;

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

/** Binary search for the first of `sortedIntervals` that starts at or after `time`. */
function findFirstIndexFrom(sortedIntervals: Interval[], time: number): number {
  let low = 0;
  let high = sortedIntervals.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((sortedIntervals[middle]?.start ?? time) < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The parts of one site's posts that nobody covers. A one-off post needs a shift with its exact times. */
export function findUncoveredPosts(posts: Post[], oneOffPosts: OneOffPost[], staffing: Interval[]) {
  const shifts = [...staffing].sort((first, second) => first.start - second.start);
  const isTaken = shifts.map(() => false);

  function takeExactMatch({ start, end }: Post, reservedCount = 0): boolean {
    let matchCount = 0;
    for (let index = findFirstIndexFrom(shifts, start); shifts[index]?.start === start; index++) {
      if (isTaken[index] || shifts[index]?.end !== end) continue;
      matchCount++;
      if (matchCount <= reservedCount) continue;
      isTaken[index] = true;
      return true;
    }
    return false;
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
    recurring: coverPartially(
      unmatchedPosts,
      shifts.filter((_, index) => !isTaken[index]),
    ),
  };
}
