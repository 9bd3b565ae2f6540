import type { ImportKind } from '../api/import-report';

import type { Cell } from './cells';
import { type Field, listColumnDefinitions } from './columns';

function listWrittenColumns<Kind extends ImportKind>(kind: Kind) {
  return listColumnDefinitions(kind).filter(({ example }) => example !== undefined);
}

/** The headings that the import reads, and a row for each of `records`. */
export function buildExportRows<Kind extends ImportKind>(
  kind: Kind,
  records: Partial<Record<Field<Kind>, Cell | null>>[],
): Cell[][] {
  const columns = listWrittenColumns(kind);
  return [
    columns.map(({ heading }) => heading),
    ...records.map((record) => columns.map(({ field }): Cell => record[field] ?? '')),
  ];
}

export function buildTemplateRows(kind: ImportKind): Cell[][] {
  return [
    ...buildExportRows(kind, []),
    listWrittenColumns(kind).map(({ example = '' }) => example),
  ];
}
