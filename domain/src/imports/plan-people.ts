import type { CellLocation, ImportRow } from '../api/import-report';
import { limits } from '../api/limits';
import { type User, userFields } from '../api/users';
import type { CalendarDate } from '../time/calendar';

import { PERSON_FIELDS } from './columns';
import { createPersonLookup, getFullName, getPersonKey, type Lookup } from './directory';
import { pickChanges, readStoredDigits } from './field-readers';
import {
  createQualificationPlanner,
  type QualificationWrites,
  type StoredQualification,
} from './plan-qualifications';
import { buildPreview, type ImportSource } from './preview';
import { UNANSWERED_PROBLEM } from './questions';
import { readRows, type RowReader } from './row-reader';
import { differsFromStored, markAsNew } from './rows';
import { assertWithinLimit, type Table } from './table';

const DETAIL_FIELDS = ['fullName', 'guardId', 'phone', 'address', 'emergencyContact'] as const;

type Details = Partial<Pick<User, (typeof DETAIL_FIELDS)[number]>>;
type StoredPerson = Required<Details> & Pick<User, 'id' | 'email'>;

export interface StoredPeople {
  people: StoredPerson[];
  qualifications: StoredQualification[];
  today: CalendarDate;
}

interface NewPerson {
  email: string;
  fullName: string;
  /** Gathered from all the person's rows. */
  details: Details;
  firstRow: ImportRow;
  emailLocation: CellLocation;
}

export interface PeopleWrites extends QualificationWrites {
  newPeople: NewPerson[];
  changedPeople: (Details & { id: string })[];
}

function readDetails(reader: RowReader): Details {
  return {
    fullName: reader.readValue('fullName', userFields.fullName, getFullName(reader)),
    guardId: readStoredDigits(reader, 'guardId'),
    phone: readStoredDigits(reader, 'phone'),
    address: reader.readMultilineValue('address', userFields.address),
    emergencyContact: reader.readMultilineValue('emergencyContact', userFields.emergencyContact),
  };
}

/** A row without an email can still name somebody who has an account. */
function findEmail(reader: RowReader, details: Details, findPerson: Lookup<StoredPerson>) {
  const { guardId = '', fullName = '' } = details;
  const hasKnownGuardId = findPerson(guardId).match !== undefined;
  const { match, isAmbiguous } = findPerson(hasKnownGuardId ? guardId : fullName);

  if (isAmbiguous) reader.reportProblem('fullName', UNANSWERED_PROBLEM);
  else if (!match) reader.reportProblem('email', 'Required for a new person, who signs in with it');
  else if (hasKnownGuardId && fullName && getPersonKey(fullName) !== getPersonKey(match.fullName))
    reader.reportProblem('guardId', `This is the guard ID of ${match.fullName}`);
  else if (!hasKnownGuardId && guardId && match.guardId)
    reader.reportProblem(
      'guardId',
      `${match.fullName} has ${match.guardId}. Add the email, to show who is meant`,
    );
  else return match.email;
  return undefined;
}

/** "Haddad, Amira" is another spelling of a stored Amira Haddad, and not a new name. */
function toStoredName(name: string | undefined, person: StoredPerson | undefined) {
  const isReordered =
    person && name?.includes(',') && getPersonKey(name) === getPersonKey(person.fullName);
  return isReordered ? person.fullName : name;
}

/** A person has a row for each qualification. Adds to `gathered` and returns what is new to it. */
function gatherDetails(reader: RowReader, gathered: Details, details: Details): Details {
  const addedDetails: Details = {};
  for (const field of DETAIL_FIELDS) {
    const earlierValue = gathered[field];
    if (earlierValue === undefined) addedDetails[field] = details[field];
    else if (differsFromStored(earlierValue, details[field]))
      reader.reportProblem(field, `An earlier row with the same email has “${earlierValue}”`);
  }
  Object.assign(gathered, addedDetails);
  return addedDetails;
}

function readPeople(table: Table, stored: StoredPeople, writes: PeopleWrites) {
  const findPerson = createPersonLookup(stored.people, table.questionnaire);
  const planQualification = createQualificationPlanner(table, stored, writes);
  const personByEmail = new Map(stored.people.map((person) => [person.email, person]));
  const emailByGuardId = new Map(stored.people.map(({ guardId, email }) => [guardId, email]));
  const detailsByEmail = new Map<string, Details>();

  function planNewPerson(reader: RowReader, email: string, details: Details) {
    const { fullName, guardId } = details;
    if (!fullName) {
      reader.reportProblem('fullName', 'Required for a new person');
      return;
    }
    writes.newPeople.push({
      email,
      fullName,
      details,
      firstRow: reader.row,
      emailLocation: reader.locateField('email'),
    });
    if (!guardId) return;
    const holderEmail = emailByGuardId.get(guardId);
    if (holderEmail)
      reader.reportWarning(
        'guardId',
        `${holderEmail} has the same guard ID, and keeps a separate account`,
      );
    emailByGuardId.set(guardId, email);
  }

  function planPerson(reader: RowReader, email: string, details: Details) {
    const isFirstRow = !detailsByEmail.has(email);
    const gathered = detailsByEmail.get(email) ?? {};
    detailsByEmail.set(email, gathered);
    const addedDetails = gatherDetails(reader, gathered, details);

    const person = personByEmail.get(email);
    if (person) {
      const changes = pickChanges(reader, person, addedDetails);
      if (reader.row.action === 'changed') writes.changedPeople.push({ id: person.id, ...changes });
    } else {
      if (isFirstRow) planNewPerson(reader, email, gathered);
      markAsNew(reader.row);
    }
  }

  return readRows(table, (reader) => {
    const details = readDetails(reader);
    const hasEmail = reader.getText('email') !== '';
    const email = hasEmail
      ? reader.readValue('email', userFields.email)
      : findEmail(reader, details, findPerson);
    reader.row.values = { email, ...details };
    // Without an email, the name only serves to find the person, and renames nobody.
    const fullName = hasEmail
      ? toStoredName(details.fullName, personByEmail.get(email ?? ''))
      : undefined;
    if (email) planPerson(reader, email, { ...details, fullName });
    planQualification(reader, email);
  });
}

/** Compares a file with the stored people. `writes` is complete only if the preview has no problem. */
export function planPeople(source: ImportSource, stored: StoredPeople) {
  const writes: PeopleWrites = {
    newPeople: [],
    changedPeople: [],
    newQualifications: [],
    changedQualifications: [],
  };
  const preview = buildPreview('people', source, {
    listRequiredFields: () => [PERSON_FIELDS],
    readTable: (table) => readPeople(table, stored, writes),
  });
  assertWithinLimit(writes.newPeople.length, limits.importNewPeople, 'new people');
  return { preview, writes };
}
