import type { CellLocation, ImportRow } from '../api/import-report';
import type { Site } from '../api/sites';
import type { Role } from '../api/users';
import type { Assignment } from '../shifts/assignment';
import { getDurationHours } from '../shifts/period';
import type { TypedPeriod } from '../shifts/typed-period';
import type { CalendarDate } from '../time/calendar';

import { quoteText } from './cells';
import type { Field } from './columns';
import {
  createPersonLookup,
  createSiteLookup,
  getFullName,
  getPersonKey,
  type NamedPerson,
} from './directory';
import { readDigits } from './field-readers';
import { createPeriodResolver } from './period-resolver';
import { type Questionnaire, UNANSWERED_PROBLEM } from './questions';
import type { RowReader } from './row-reader';
import { addProblem } from './rows';

export type DirectorySite = Pick<Site, 'id' | 'name' | 'address' | 'timeZone'>;

export interface ShiftDirectory {
  people: (NamedPerson & { role: Role })[];
  sites: DirectorySite[];
  companyZone: string;
  today: CalendarDate;
}

/** Where the outcome for a shift or a day off is reported. */
interface Origin {
  row: ImportRow;
  location: CellLocation;
}

export type ImportedShift = Origin & Assignment;
export type ImportedDayOff = Origin & { userId: string; date: CalendarDate };

export interface ImportedRoster {
  shifts: ImportedShift[];
  daysOff: ImportedDayOff[];
}

export type ShiftResolver = ReturnType<typeof createShiftResolver>;

/** Only the most exact identifier counts, so that an unknown email never falls to a namesake. */
function readIdentifier(reader: RowReader, name: string): { field: Field; text: string } {
  if (reader.getText('email')) return { field: 'email', text: reader.getText('email') };
  if (reader.getText('guardId'))
    return { field: 'guardId', text: readDigits(reader, 'guardId') ?? '' };
  return { field: 'fullName', text: name };
}

/** Turns names into people and sites and typed times into instants, and adds the results to `roster`. */
export function createShiftResolver(
  directory: ShiftDirectory,
  questionnaire: Questionnaire,
  roster: ImportedRoster,
) {
  const findPerson = createPersonLookup(directory.people, questionnaire);
  const findSite = createSiteLookup(directory.sites, questionnaire);
  const resolvePeriod = createPeriodResolver(questionnaire);
  const nameKeys = new Set(directory.people.map(({ fullName }) => getPersonKey(fullName)));

  function namesAnotherPerson(name: string, person: NamedPerson): boolean {
    if (name === person.fullName) return false;
    const key = getPersonKey(name);
    return nameKeys.has(key) && key !== getPersonKey(person.fullName);
  }

  function readPerson(reader: RowReader): Pick<ImportRow['values'], 'userId' | 'fullName'> {
    const name = getFullName(reader);
    const { field, text } = readIdentifier(reader, name);
    const { match, isAmbiguous } = findPerson(text);

    if (!text) reader.reportProblem(field, 'Required');
    else if (isAmbiguous)
      reader.reportProblem(field, `Several people match ${quoteText(text)}. ${UNANSWERED_PROBLEM}`);
    else if (!match)
      reader.reportProblem(
        field,
        `Nobody matches ${quoteText(text)}. Check the spelling, or import people first`,
      );
    else if (namesAnotherPerson(name, match))
      reader.reportProblem(field, `This belongs to ${match.fullName}, but the row names ${name}`);
    else if (match.role !== 'employee') reader.reportProblem(field, 'Managers have no shifts');
    return { userId: match?.id, fullName: match?.fullName };
  }

  function readSite(reader: RowReader): DirectorySite | undefined {
    const text = reader.getText('site');
    const { match, isAmbiguous } = findSite(text);
    if (!text) reader.reportProblem('site', 'Required');
    else if (isAmbiguous)
      reader.reportProblem('site', `Several sites match ${quoteText(text)}. ${UNANSWERED_PROBLEM}`);
    else if (!match)
      reader.reportProblem(
        'site',
        `No site matches ${quoteText(text)}. Check the spelling, or import sites first`,
      );
    return match;
  }

  /** `origin.row.values` must already hold the person and the notes. */
  function addShift(origin: Origin, site: DirectorySite, typed: TypedPeriod): void {
    const { row, location } = origin;
    const { date, startTime, endTime } = typed;
    const resolved = resolvePeriod(typed, site.timeZone ?? directory.companyZone);

    Object.assign(row.values, { siteId: site.id, siteName: site.name, date, startTime, endTime });
    if (!resolved.period) {
      addProblem(row, location, Object.values(resolved.problems).join());
      return;
    }
    Object.assign(row.values, resolved.period, { hours: getDurationHours(resolved.period) });
    const { userId, notes = '' } = row.values;
    if (userId && row.action !== 'problem')
      roster.shifts.push({ row, location, userId, siteId: site.id, notes, ...resolved.period });
  }

  function addDayOff(origin: Origin, date: CalendarDate): void {
    const { userId } = Object.assign(origin.row.values, { date, isTimeOff: true });
    if (userId && origin.row.action !== 'problem') roster.daysOff.push({ ...origin, userId, date });
  }

  return { directory, findPerson, findSite, readPerson, readSite, addShift, addDayOff };
}
