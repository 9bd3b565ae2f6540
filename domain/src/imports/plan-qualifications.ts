import { qualificationName } from '../api/qualifications';
import { validate } from '../api/validate';
import { findValidityProblem } from '../qualifications/validity';
import type { CalendarDate } from '../time/calendar';
import { formatDate } from '../time/format';

import type { Field } from './columns';
import { pickChanges, readDate, resolveTableDateOrder } from './field-readers';
import {
  createQualificationIndex,
  type KnownQualification,
  type NewQualification,
  type QualificationDates,
} from './qualification-index';
import { createNameReader } from './qualification-names';
import type { RowReader } from './row-reader';
import { recordChange } from './rows';
import { hasAnyColumn, type Table } from './table';

/** The dates in a row. An undefined one is not given, and leaves the stored one as it is. */
type RowDates = Partial<QualificationDates>;

export type StoredQualification = NewQualification & { id: string };

export interface QualificationWrites {
  newQualifications: NewQualification[];
  changedQualifications: (RowDates & { id: string })[];
}

const DATE_FIELDS: Field[] = ['grantedOn', 'validUntil', 'withdrawnOn'];
const NO_EXPIRY_PATTERN = /^(?:never|none|no expiry|unlimited|permanent|unbefristet)$/i;
/** In a row with dates, a comma is part of the name, as in "Fire, level 2". */
const DATED_NAME_SEPARATORS = ['\n', ';'];

/** A list of expiry dates often names its qualification only in the title. */
function askQualificationName(table: Table): string | undefined {
  if (hasAnyColumn(table, ['qualification']) || !hasAnyColumn(table, DATE_FIELDS)) return undefined;
  return table.questionnaire.askQuestion(
    {
      id: 'qualification',
      type: 'text',
      text: 'Which qualification are the dates for?',
      options: [],
    },
    (answer) => validate(qualificationName, answer).isValid,
  );
}

function toLastRow({ row }: RowReader, { withdrawnOn }: RowDates): KnownQualification['lastRow'] {
  return { rowNumber: row.row, isWithdrawn: Boolean(withdrawnOn) };
}

/**
 * Returns a function that plans the qualification in a row. The same name and grant date correct a
 * stored qualification. Another grant date is a renewal, which leaves the earlier one as it is.
 */
export function createQualificationPlanner(
  table: Table,
  { qualifications, today }: { qualifications: StoredQualification[]; today: CalendarDate },
  writes: QualificationWrites,
) {
  const dateOrder = resolveTableDateOrder(table, DATE_FIELDS);
  const answeredName = askQualificationName(table);
  const readNames = createNameReader(qualifications.map(({ name }) => name));
  const { addQualification, findQualification } = createQualificationIndex();
  for (const qualification of qualifications) addQualification({ ...qualification });

  function readDates(reader: RowReader): RowDates {
    const neverExpires = NO_EXPIRY_PATTERN.test(reader.getText('validUntil'));
    return {
      grantedOn: readDate(reader, 'grantedOn', dateOrder),
      validUntil: neverExpires ? null : readDate(reader, 'validUntil', dateOrder),
      withdrawnOn: readDate(reader, 'withdrawnOn', dateOrder),
    };
  }

  function readRowNames(reader: RowReader): string[] {
    if (!DATE_FIELDS.some((field) => reader.getText(field)))
      return readNames(reader, 'qualification');
    const names = answeredName
      ? [answeredName]
      : readNames(reader, 'qualification', DATED_NAME_SEPARATORS);
    if (names.length === 0)
      reader.reportProblem('qualification', 'Name the qualification that the dates are for');
    if (names.length > 1)
      reader.reportProblem('qualification', 'Give each qualification with dates a row of its own');
    return names;
  }

  function planNew(reader: RowReader, email: string, name: string, dates: RowDates) {
    const { validUntil = null, withdrawnOn = null } = dates;
    const grantedOn = dates.grantedOn ?? (validUntil && validUntil < today ? validUntil : today);
    if (!reader.getText('grantedOn'))
      reader.reportWarning('grantedOn', `Not given, so it counts from ${formatDate(grantedOn)}`);
    if (dates.validUntil === undefined)
      reader.reportWarning('validUntil', 'Not given, so it never expires');
    const qualification = { email, name, grantedOn, validUntil, withdrawnOn };
    writes.newQualifications.push(qualification);
    addQualification({ ...qualification, lastRow: toLastRow(reader, dates) });
    if (reader.row.action !== 'new')
      recordChange(reader.row, reader.locateField('qualification').column, null, name);
  }

  function planCorrection(reader: RowReader, known: KnownQualification, dates: RowDates) {
    const changes = pickChanges(reader, known, dates);
    if (Object.keys(changes).length > 0) {
      if (known.lastRow)
        reader.reportProblem(
          'validUntil',
          `Row ${known.lastRow.rowNumber} gives other dates for this qualification`,
        );
      else if (known.id) writes.changedQualifications.push({ id: known.id, ...changes });
    }
    Object.assign(known, changes, { lastRow: toLastRow(reader, dates) });
  }

  return (reader: RowReader, email: string | undefined): void => {
    const dates = readDates(reader);
    const names = readRowNames(reader).flatMap(
      (name) => reader.readValue('qualification', qualificationName, name) ?? [],
    );
    const { grantedOn, validUntil } = dates;
    Object.assign(reader.row.values, dates, {
      qualification: names.join(', ') || undefined,
      validUntil: validUntil ?? undefined,
    });

    const validityProblem = grantedOn && findValidityProblem({ grantedOn, validUntil });
    if (validityProblem) reader.reportProblem('validUntil', validityProblem);
    if (!email || reader.row.action === 'problem') return;

    for (const name of names) {
      const known = findQualification({ email, name, ...dates });
      if (known) planCorrection(reader, known, dates);
      else planNew(reader, email, name, dates);
    }
  };
}
