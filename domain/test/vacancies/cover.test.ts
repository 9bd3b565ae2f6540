import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MILLISECONDS_PER_HOUR } from '../../src/time/calendar';
import { fromDayNumber, toDayNumber } from '../../src/time/day-number';
import { createPostLister } from '../../src/vacancies/posts';
import { findUncoveredPosts, getDeterminingWindow } from '../../src/vacancies/uncovered-posts';
import {
  buildPostIdSuffix,
  getIdPrefix,
  getNeedId,
  getVacancyDay,
} from '../../src/vacancies/vacancy-id';
import { BERLIN } from '../support/periods';

const NEED_ID = getNeedId('7b0c1c0e-52a1-4f0e-9d55-0123456789ab');
const HOUR_COUNT = 120;

const toInterval = (startHour: number, endHour: number) => ({
  start: startHour * MILLISECONDS_PER_HOUR,
  end: endHour * MILLISECONDS_PER_HOUR,
});
const toPosts = (intervals) =>
  intervals.map((interval, index) => ({
    ...interval,
    id: getIdPrefix(NEED_ID) + buildPostIdSuffix(0, index),
  }));

// Steps of four hours make equal and touching intervals frequent.
const interval = fc
  .tuple(fc.nat(HOUR_COUNT / 4 - 6), fc.integer({ min: 1, max: 6 }))
  .map(([start, length]) => toInterval(4 * start, 4 * (start + length)));
const intervals = fc.array(interval, { maxLength: 16, size: 'max' });

describe('findUncoveredPosts', () => {
  it('leaves need minus staff vacant at every instant', () => {
    fc.assert(
      fc.property(intervals, intervals, (needs, staffing) => {
        const { recurring } = findUncoveredPosts(toPosts(needs), [], staffing);

        for (let hour = 0; hour < HOUR_COUNT; hour += 4) {
          const time = hour * MILLISECONDS_PER_HOUR;
          const countRunning = (items) =>
            items.filter(({ start, end }) => start <= time && time < end).length;
          expect(countRunning(recurring)).toBe(
            Math.max(0, countRunning(needs) - countRunning(staffing)),
          );
        }
      }),
    );
  });

  it('gives each vacancy its own id', () => {
    fc.assert(
      fc.property(intervals, intervals, (needs, staffing) => {
        const { recurring } = findUncoveredPosts(toPosts(needs), [], staffing);

        expect(new Set(recurring.map(({ id }) => id)).size).toBe(recurring.length);
      }),
    );
  });

  it('gives the same vacancies from the determining window as from all data, in any staffing order', () => {
    const filterByStart = (items, window) =>
      items.filter(({ start }) => window.start <= start && start < window.end);
    fc.assert(
      fc.property(intervals, intervals, interval, (needs, staffing, window) => {
        const posts = toPosts(needs);
        const loadedWindow = getDeterminingWindow(window);

        const partial = findUncoveredPosts(
          filterByStart(posts, loadedWindow),
          [],
          filterByStart(staffing, loadedWindow).reverse(),
        );

        const complete = findUncoveredPosts(posts, [], staffing);
        expect(filterByStart(partial.recurring, window)).toEqual(
          filterByStart(complete.recurring, window),
        );
      }),
      { numRuns: 2_000 },
    );
  });

  it('gives a shift to the post with its exact times', () => {
    const posts = toPosts([toInterval(6, 18), toInterval(8, 16)]);

    expect(findUncoveredPosts(posts, [], [toInterval(8, 16)]).recurring).toEqual([posts[0]]);
  });

  it.each([
    [[0], 1, 0],
    [[1], 1, 1],
    [[0, 0], 1, 1],
    [[0, 1], 2, 0],
    [[1, 0], 2, 0],
    [[1, 1], 2, 1],
  ])(
    'with one-off posts after %j earlier shifts and %i shifts now, leaves %i vacant',
    (earlierCounts, shiftCount, expected) => {
      const day = toInterval(8, 16);
      const posts = toPosts(
        earlierCounts.map((earlierShiftCount) => ({ ...day, earlierShiftCount })),
      );

      expect(findUncoveredPosts([], posts, Array(shiftCount).fill(day)).oneOff).toHaveLength(
        expected,
      );
    },
  );
});

describe('the posts of a need', () => {
  const need = {
    id: NEED_ID,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    startTime: '06:00',
    endTime: '06:00',
    headcount: 2,
    fromDate: '1950-01-01',
    untilDate: null,
  };

  it('have ids that name the need and the day', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: toDayNumber('1950-01-01'), max: toDayNumber('2199-12-31') }),
        (day) => {
          const { id } = createPostLister([fromDayNumber(day)])([need], BERLIN).at(-1);

          expect([getNeedId(id), getVacancyDay(id)]).toEqual([NEED_ID, day]);
        },
      ),
    );
  });

  it('are split on a 25-hour day, each with its own id', () => {
    const posts = createPostLister(['2027-10-30'])([need], BERLIN);

    expect(posts.map(({ start, end }) => (end - start) / MILLISECONDS_PER_HOUR)).toEqual([
      12, 12, 13, 13,
    ]);
    expect(new Set(posts.map(({ id }) => id)).size).toBe(4);
  });
});
