import { limits } from '../api/limits';
import { type DayNumber, toDayNumber } from '../time/day-number';

// A vacancy of a recurring need is computed, not stored. Its UUID is the need's, with the last ten
// hex digits holding the day (5), the post (3) and the uncovered part of that post (2).
const SUFFIX_LENGTH = 10;
const PART_LENGTH = 2;
const FIRST_DAY = toDayNumber(`${limits.earliestYear}-01-01`);

const toHex = (value: number, length: number) => value.toString(16).padStart(length, '0');

/** The part that a need's id shares with those of its posts and vacancies. */
export function getIdPrefix(id: string): string {
  return id.slice(0, -SUFFIX_LENGTH);
}

/** Also turns a random UUID into the id of a new need. */
export function getNeedId(vacancyId: string): string {
  return getIdPrefix(vacancyId) + toHex(0, SUFFIX_LENGTH);
}

export function buildPostIdSuffix(day: DayNumber, postIndex: number): string {
  return toHex(day - FIRST_DAY, 5) + toHex(postIndex, 3) + toHex(0, PART_LENGTH);
}

export function buildVacancyId(postId: string, partIndex: number): string {
  return postId.slice(0, -PART_LENGTH) + toHex(partIndex, PART_LENGTH);
}

export function getPostId(vacancyId: string): string {
  return buildVacancyId(vacancyId, 0);
}

export function getVacancyDay(vacancyId: string): DayNumber {
  return FIRST_DAY + parseInt(vacancyId.slice(-SUFFIX_LENGTH, -SUFFIX_LENGTH + 5), 16);
}
