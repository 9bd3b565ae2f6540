import { defineEndpoints } from './endpoint';
import { importKind, importReport, importSummary, passwordSlip } from './import-report';
import { limits } from './limits';
import { boolean, number, text, uuid } from './primitives';
import { dateRangeFields, withDateRange } from './ranges';
import {
  type Infer,
  list,
  nullable,
  object,
  oneOf,
  optional,
  optionalFields,
  record,
} from './shape';

/** By the id of a question, or by `column:` and a column's letter. */
export const importAnswers = record(text({ maxLength: limits.notesLength }), text());
export type ImportAnswers = Infer<typeof importAnswers>;

const importRun = object({
  id: uuid,
  kind: importKind,
  progress: number(0, 1),
  /** Null until the import is saved. */
  summary: nullable(importSummary),
  slips: list(passwordSlip),
});
export type ImportRun = Infer<typeof importRun>;

const importEndpoint = {
  method: 'POST',
  access: 'manager',
  maxUploadBytes: limits.importBytes,
  input: object(
    optionalFields({
      dryRun: boolean,
      /** `importAnswers` as JSON. */
      answers: text({ maxLength: limits.importAnswersLength }),
      /** The client makes it, to follow the save through `listImportRuns`. */
      runId: uuid,
    }),
  ),
  output: importReport,
} as const;

const downloadEndpoint = { method: 'GET', access: 'manager', isDownload: true } as const;

/** By default `xlsx`. */
const format = optional(oneOf('xlsx', 'csv'));

export const importEndpoints = defineEndpoints({
  importPeople: {
    ...importEndpoint,
    path: '/imports/people',
    summary: 'Preview or save people and qualifications from .xlsx or CSV: all rows or none.',
  },
  importSites: {
    ...importEndpoint,
    path: '/imports/sites',
    summary: 'Preview or save sites from .xlsx or CSV: all rows or none.',
  },
  importShifts: {
    ...importEndpoint,
    path: '/imports/shifts',
    summary: 'Preview or save drafts from a list or a person-by-day grid: all rows or none.',
  },
  listImportRuns: {
    method: 'GET',
    path: '/imports/runs',
    access: 'manager',
    summary: "List the caller's saves that named a `runId`, with their progress or their result.",
    output: list(importRun),
  },
  deleteImportRun: {
    method: 'DELETE',
    path: '/imports/runs/{id}',
    access: 'manager',
    summary: "Delete a saved import's result. Its temporary passwords cannot be read again.",
  },
  downloadImportTemplate: {
    ...downloadEndpoint,
    path: '/imports/template',
    summary: 'Get the headings of an import, with one example row.',
    input: object({ kind: importKind, format }),
  },
  exportPeople: {
    ...downloadEndpoint,
    path: '/exports/people',
    summary: 'Get the active employees and their qualifications, as the import reads them.',
    input: object({ format }),
  },
  exportSites: {
    ...downloadEndpoint,
    path: '/exports/sites',
    summary: 'Get the sites, as the import reads them.',
    input: object({ format }),
  },
  exportShifts: {
    ...downloadEndpoint,
    path: '/exports/shifts',
    summary: "Get a period's shifts and drafts, as the import reads them.",
    input: withDateRange(object({ ...dateRangeFields, format })),
  },
});
