import type { ImportColumn } from '../api/import-report';
import type { ImportAnswers } from '../api/imports';

/** The key in `ImportAnswers` that sets what the column with `letter` is read as. */
export function getColumnAnswerId(letter: string): string {
  return `column:${letter}`;
}

/** The ids of the column answers whose letter had another heading when they were given. */
export function findStaleColumnAnswers(
  answers: ImportAnswers,
  earlierColumns: ImportColumn[],
  columns: ImportColumn[],
): string[] {
  return earlierColumns
    .filter(({ heading }, index) => heading !== columns[index]?.heading)
    .map(({ letter }) => getColumnAnswerId(letter))
    .filter((id) => id in answers);
}
