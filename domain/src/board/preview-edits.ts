import type { BoardRow } from '../api/board';

import type { BoardEdit } from './place-items';

/** The rows as they will be once `edits` are saved. Untouched rows keep their identity. */
export function previewEdits(rows: BoardRow[], edits: BoardEdit[]): BoardRow[] {
  const latestEntryById = new Map(edits.map(({ id, after }) => [id, after]));
  const placedEntries = [...latestEntryById.values()].filter((entry) => entry !== null);
  const filledVacancyIds = new Set(edits.map(({ vacancyId }) => vacancyId));

  return rows.map((row) => {
    const kept = row.entries.filter(({ id }) => !latestEntryById.has(id));
    const added = placedEntries.filter(
      ({ userId, siteId }) => userId === row.id || siteId === row.id,
    );
    const vacancies = row.vacancies.filter(({ id }) => !filledVacancyIds.has(id));
    const isUntouched =
      added.length === 0 &&
      kept.length === row.entries.length &&
      vacancies.length === row.vacancies.length;
    return isUntouched ? row : { ...row, entries: [...kept, ...added], vacancies };
  });
}
