import type { ImportKind, ImportReport, ImportRow } from '../api/import-report';
import type { ImportAnswers } from '../api/imports';

import type { Sheet } from './cells';
import { type Field, listColumnDefinitions } from './columns';
import { createQuestionnaire } from './questions';
import { formatCellMessage } from './rows';
import { findTable, hasAnyColumn, type Table } from './table';

export interface ImportSource {
  sheets: Sheet[];
  answers: ImportAnswers;
}

export type Preview = Pick<ImportReport, 'columns' | 'questions' | 'problems' | 'rows'>;

interface TableReader {
  /** The table needs one column out of each group. */
  listRequiredFields: (table: Table) => Field[][];
  readTable: (table: Table) => ImportRow[];
}

function findTableProblems(table: Table, requiredFields: Field[][]): string[] {
  if (!table.hasHeadings)
    return ['The columns have no headings. Add a row of headings above them, as in the template.'];
  const missingFields = requiredFields.filter((fields) => !hasAnyColumn(table, fields));
  if (missingFields.length + table.rows.length === 0)
    return ['There are no rows under the headings.'];
  return missingFields.map((fields) => {
    const headings = listColumnDefinitions(table.kind)
      .filter(({ field }) => fields.includes(field))
      .map(({ heading }) => `“${heading}”`);
    return `No column was read as ${headings.join(' or ')}. Choose the column that holds it, or add one.`;
  });
}

export function buildPreview(
  kind: ImportKind,
  { sheets, answers }: ImportSource,
  { listRequiredFields, readTable }: TableReader,
): Preview {
  const questionnaire = createQuestionnaire(answers);
  const table = findTable(kind, sheets, questionnaire);
  const problems = table ? findTableProblems(table, listRequiredFields(table)) : [];
  const rows = table && problems.length === 0 ? readTable(table) : [];
  return {
    columns: table?.columns ?? [],
    questions: questionnaire.listQuestions(),
    problems,
    rows,
  };
}

/** The first reason why the file cannot be saved, or undefined when it can. */
export function findSaveProblem({ questions, problems, rows }: Preview): string | undefined {
  const openQuestion = questions.find(({ answer }) => answer === null);
  const row = rows.find(({ action }) => action === 'problem');
  const rowProblem = row && `Row ${row.row}, ${row.problems.map(formatCellMessage).join('; ')}.`;
  return problems[0] ?? openQuestion?.text ?? rowProblem;
}
