import Joi from 'joi';

import { boolean, calendarDate, email, hours, integer, opaqueString, uuid } from './primitives';
import { qualificationName } from './qualifications';
import { dailyTimeFields } from './ranges';
import {
  defineShape,
  extend,
  type Infer,
  list,
  nullable,
  object,
  oneOf,
  optional,
  optionalFields,
} from './shape';
import { assignmentFields } from './shifts';
import { siteFields } from './sites';
import { personalFields, userFields } from './users';

/** Text that may quote the file, and so follows no rule for typed text. */
const quotedText = defineShape<string>(() => Joi.string().allow(''));

export const importKind = oneOf('people', 'sites', 'shifts');
export type ImportKind = Infer<typeof importKind>;

/** `column` is the heading and `cell` an address such as "C7", or null if the column is missing. */
const cellLocation = object({ column: quotedText, cell: nullable(opaqueString) });
export type CellLocation = Infer<typeof cellLocation>;

const cellMessage = extend(cellLocation, { message: quotedText });
export type CellMessage = Infer<typeof cellMessage>;

/** A grid gives one of these for each shift and each day off. */
const importRow = object({
  /** From 1, as the spreadsheet counts. */
  row: integer(1),
  action: oneOf('new', 'changed', 'unchanged', 'problem'),
  /** The values that could be read. */
  values: object(
    optionalFields({
      ...siteFields,
      ...personalFields,
      ...assignmentFields,
      ...dailyTimeFields,
      email,
      guardId: userFields.guardId,
      qualification: qualificationName,
      grantedOn: calendarDate,
      validUntil: calendarDate,
      withdrawnOn: calendarDate,
      siteName: siteFields.name,
      date: calendarDate,
      hours,
      isTimeOff: boolean,
    }),
  ),
  changes: list(object({ column: quotedText, before: quotedText, after: quotedText })),
  problems: list(cellMessage),
  /** These do not prevent saving. */
  warnings: list(cellMessage),
});
export type ImportRow = Infer<typeof importRow>;

const importQuestion = object({
  id: quotedText,
  /** A `code` is answered with times such as "06:00-18:00", with `timeOff` or with `ignore`. */
  type: oneOf('choice', 'month', 'code', 'text'),
  text: quotedText,
  options: list(object({ value: quotedText, label: quotedText })),
  /** What the file's title hints at. It counts only once it is sent as the answer. */
  suggestion: optional(quotedText),
  answer: nullable(quotedText),
});
export type ImportQuestion = Infer<typeof importQuestion>;

/** `field` is a field of the import, `day` in a grid, or `ignore`. */
const importColumn = object({ letter: opaqueString, heading: quotedText, field: opaqueString });
export type ImportColumn = Infer<typeof importColumn>;

export const passwordSlip = object({
  userId: uuid,
  fullName: personalFields.fullName,
  email,
  temporaryPassword: opaqueString,
});
export type PasswordSlip = Infer<typeof passwordSlip>;

export const importSummary = object({
  counts: object({ new: integer(), changed: integer(), unchanged: integer(), problem: integer() }),
  /** The earliest day in a file of shifts. */
  firstDate: nullable(calendarDate),
});
export type ImportSummary = Infer<typeof importSummary>;

export const importReport = extend(importSummary, {
  isSaved: boolean,
  columns: list(importColumn),
  questions: list(importQuestion),
  /** Problems of the whole file, such as a missing column. */
  problems: list(quotedText),
  rows: list(importRow),
  /** The new people's temporary passwords. Empty in a dry run. */
  slips: list(passwordSlip),
});
export type ImportReport = Infer<typeof importReport>;
