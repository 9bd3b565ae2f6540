import { type Qualification, qualificationName } from '../api/qualifications';
import { validate } from '../api/validate';
import { findValidityProblem, getNameKey } from '../qualifications/validity';
import type { CalendarDate } from '../time/calendar';
import { formatDate } from '../time/format';

import type { Field } from './columns';
import { pickChanges, readDate, resolveTableDateOrder } from './field-readers';
import type { RowReader } from './row-reader';
import { recordChange } from './rows';
import { hasAnyColumn, type Table } from './table';

type Dates = Pick<Qualification, 'grantedOn' | 'validUntil' | 'withdrawnOn'>;

/** Its holder is named by email, because a new person has no id yet. */
type NewQualification = Dates & { email: string; name: string };
export type StoredQualification = NewQualification & { id: string };

export interface QualificationWrites {
  newQualifications: NewQualification[];
  changedQualifications: (Partial<Dates> & { id: string })[];
}

/** `rowNumber` is the row of the file that last named it. */
type KnownQualification = NewQualification & { id?: string; rowNumber?: number };

const DATE_FIELDS: Field[] = ['grantedOn', 'validUntil', 'withdrawnOn'];
const NO_EXPIRY_PATTERN = /^(?:never|none|no expiry|unlimited|permanent|unbefristet)$/i;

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

/** Finds a qualification by whichever of its two dates a row gives. */
function createQualificationIndex() {
  const qualificationByKey = new Map<string, KnownQualification>();
  const getKey = (email: string, name: string, { grantedOn, validUntil }: Partial<Dates>) =>
    [email, getNameKey(name), grantedOn, validUntil].join('\n');

  return {
    addQualification(qualification: KnownQualification) {
      const { email, name, grantedOn, validUntil } = qualification;
      for (const dates of [{}, { grantedOn }, { validUntil }, { grantedOn, validUntil }])
        qualificationByKey.set(getKey(email, name, dates), qualification);
    },
    findQualification(email: string, name: string, dates: Partial<Dates>) {
      const { grantedOn } = dates;
      const exactMatch = qualificationByKey.get(getKey(email, name, dates));
      return (
        exactMatch ??
        (grantedOn ? qualificationByKey.get(getKey(email, name, { grantedOn })) : undefined)
      );
    },
  };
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
  const { addQualification, findQualification } = createQualificationIndex();
  for (const qualification of qualifications) addQualification({ ...qualification });

  function readDates(reader: RowReader) {
    const neverExpires = NO_EXPIRY_PATTERN.test(reader.getText('validUntil'));
    return {
      grantedOn: readDate(reader, 'grantedOn', dateOrder),
      validUntil: neverExpires ? undefined : readDate(reader, 'validUntil', dateOrder),
      withdrawnOn: readDate(reader, 'withdrawnOn', dateOrder),
    };
  }

  function planNew(reader: RowReader, email: string, name: string, dates: Partial<Dates>) {
    const { validUntil = null, withdrawnOn = null } = dates;
    const grantedOn = dates.grantedOn ?? (validUntil && validUntil < today ? validUntil : today);
    if (!reader.getText('grantedOn'))
      reader.reportWarning('grantedOn', `Not given, so it counts from ${formatDate(grantedOn)}`);
    const qualification = { email, name, grantedOn, validUntil, withdrawnOn };
    writes.newQualifications.push(qualification);
    addQualification({ ...qualification, rowNumber: reader.row.row });
    if (reader.row.action !== 'new')
      recordChange(reader.row, reader.locateField('qualification').column, null, name);
  }

  function planCorrection(reader: RowReader, known: KnownQualification, dates: Partial<Dates>) {
    const changes = pickChanges(reader, known, dates);
    if (Object.keys(changes).length > 0) {
      if (known.rowNumber)
        reader.reportProblem(
          'validUntil',
          `Row ${known.rowNumber} gives other dates for this qualification`,
        );
      else if (known.id) writes.changedQualifications.push({ id: known.id, ...changes });
    }
    Object.assign(known, changes, { rowNumber: reader.row.row });
  }

  return (reader: RowReader, email: string | undefined): void => {
    const dates = readDates(reader);
    const hasDates = DATE_FIELDS.some((field) => reader.getText(field));
    const name =
      reader.readValue('qualification', qualificationName) ?? (hasDates ? answeredName : undefined);
    Object.assign(reader.row.values, { qualification: name }, dates);

    const { grantedOn, validUntil } = dates;
    const validityProblem = grantedOn && findValidityProblem({ grantedOn, validUntil });
    if (validityProblem) reader.reportProblem('validUntil', validityProblem);
    if (hasDates && !name)
      reader.reportProblem('qualification', 'Name the qualification that the dates are for');
    if (!name || !email || reader.row.action === 'problem') return;

    const known = findQualification(email, name, dates);
    if (known) planCorrection(reader, known, dates);
    else planNew(reader, email, name, dates);
  };
}
