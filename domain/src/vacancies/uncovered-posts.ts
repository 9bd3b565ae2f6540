import { groupBy } from '../collections/group-by';
import type { Interval, Post } from './posts';
import { buildVacancyId } from './vacancy-id';

/** A shift or draft of an active person. */
export interface Staffing extends Interval {
  id: string;
}

export interface OneOffPost extends Post {
  /** It asks for somebody in addition to the shifts that were there when it was added. */
  earlierShiftIds: string[];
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
    spareTime = spareTime.filter(({ end }) => end > post.start);
    while ((upcomingTime.at(-1)?.start ?? Infinity) < post.end)
      spareTime.push(...upcomingTime.splice(-1));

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
export function findUncoveredPosts(posts: Post[], oneOffPosts: OneOffPost[], staffing: Staffing[]) {
  const staffingByStart = groupBy(staffing, ({ start }) => start);

  function takeExactMatch({ start, end }: Post, excludedIds: string[] = []): boolean {
    const shifts = staffingByStart.get(start) ?? [];
    const index = shifts.findIndex((shift) => shift.end === end && !excludedIds.includes(shift.id));
    return index >= 0 && shifts.splice(index, 1).length > 0;
  }

  const oneOff = oneOffPosts.filter((post) => !takeExactMatch(post, post.earlierShiftIds));
  const unmatchedPosts = posts
    .filter((post) => !takeExactMatch(post))
    .sort((first, second) => first.start - second.start);
  return {
    oneOff,
    recurring: coverPartially(unmatchedPosts, [...staffingByStart.values()].flat()),
  };
}
