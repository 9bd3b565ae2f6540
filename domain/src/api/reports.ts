import { defineEndpoints } from './endpoint';
import { pagingFields } from './paging';
import { calendarDate, email, hours, integer, text, timeZone, uuid } from './primitives';
import { dateRangeFields, periodFields, withDateRange } from './ranges';
import {
  type Infer,
  list,
  nullable,
  object,
  oneOf,
  optional,
  optionalFields,
  refine,
} from './shape';
import { validate } from './validate';

const month = refine(text(), (value) =>
  validate(calendarDate, `${value}-01`).isValid ? undefined : 'Use a month such as 2027-05',
);

/** Either `month`, or both dates. */
const hoursPeriodFields = optionalFields({ month, ...dateRangeFields });

/** `by` is `person` by default. */
const hoursQueryFields = { ...hoursPeriodFields, by: optional(oneOf('person', 'site')) };
const hoursQuery = withDateRange(object(hoursQueryFields));

const totalFields = {
  shiftCount: integer(),
  hours,
  nightHours: hours,
  sundayHours: hours,
  holidayHours: hours,
};

const guardId = text({ allowEmpty: true });

const hoursRow = object({
  id: uuid,
  name: text(),
  guardId,
  /** Tells apart people who share a name and have no guard ID. Null for a site. */
  email: nullable(email),
  ...totalFields,
});
export type HoursRow = Infer<typeof hoursRow>;

const proofQuery = withDateRange(object({ siteId: uuid, ...dateRangeFields }));

const proofRow = object({
  id: uuid,
  ...periodFields,
  zone: timeZone,
  userName: text(),
  guardId,
  qualifications: list(
    object({
      name: text(),
      grantedOn: calendarDate,
      validUntil: nullable(calendarDate),
      recordedByName: text(),
    }),
  ),
  /** What was lacking, by the site's requirements at the start of the shift. */
  gaps: list(text()),
});
export type ProofRow = Infer<typeof proofRow>;

export const reportEndpoints = defineEndpoints({
  listHours: {
    method: 'GET',
    path: '/reports/hours',
    access: 'manager',
    summary:
      "List each person's or site's scheduled hours of a period, in the company's time zone.",
    input: withDateRange(object({ ...hoursQueryFields, ...pagingFields })),
    output: list(hoursRow),
    isPaged: true,
  },
  getHoursTotal: {
    method: 'GET',
    path: '/reports/hours/total',
    access: 'manager',
    summary: "Total the company's scheduled hours of a period.",
    input: withDateRange(object(hoursPeriodFields)),
    output: object(totalFields),
  },
  exportHoursCsv: {
    method: 'GET',
    path: '/exports/hours.csv',
    access: 'manager',
    summary: 'Get the scheduled hours as CSV.',
    input: hoursQuery,
    isDownload: true,
  },
  exportHoursXlsx: {
    method: 'GET',
    path: '/exports/hours.xlsx',
    access: 'manager',
    summary: 'Get the scheduled hours as a workbook.',
    input: hoursQuery,
    isDownload: true,
  },
  listLicensingProof: {
    method: 'GET',
    path: '/reports/licensing',
    access: 'manager',
    summary: "List a site's shifts with the qualifications that each guard held at the time.",
    input: proofQuery,
    output: list(proofRow),
  },
  exportLicensingProof: {
    method: 'GET',
    path: '/exports/licensing.xlsx',
    access: 'manager',
    summary: 'Get the proof of licensing as a workbook.',
    input: proofQuery,
    isDownload: true,
  },
  listHolidayRegions: {
    method: 'GET',
    path: '/holiday-regions',
    access: 'manager',
    summary: 'List the regions whose public holidays are known.',
    output: list(object({ id: text(), name: text() })),
  },
});
