import { defineEndpoints } from './endpoint';
import { limits } from './limits';
import { pagingFields } from './paging';
import { boolean, calendarDate, integer, text, timeZone, uuid } from './primitives';
import { dateRangeFields, periodFields, withDateRange } from './ranges';
import { objection, scopeFields } from './roster';
import { type Infer, list, nullable, object, oneOf, optional } from './shape';
import { assignmentFields, version } from './shifts';

/** `date` is the day of the start in `zone`, the site's. */
const placementFields = {
  id: uuid,
  siteId: uuid,
  siteName: text(),
  zone: timeZone,
  date: calendarDate,
};

const boardEntry = object({
  ...placementFields,
  ...assignmentFields,
  userName: text(),
  version,
  state: oneOf('draft', 'assigned', 'confirmed'),
  objections: list(objection),
});
export type BoardEntry = Infer<typeof boardEntry>;

const boardVacancy = object({ ...placementFields, ...periodFields, state: oneOf('vacant') });
export type BoardVacancy = Infer<typeof boardVacancy>;

const boardRow = object({
  id: uuid,
  name: text(),
  active: boolean,
  /** Null for a person. */
  zone: nullable(timeZone),
  entries: list(boardEntry),
  vacancies: list(boardVacancy),
  timeOff: list(object(dateRangeFields)),
});
export type BoardRow = Infer<typeof boardRow>;

const dayCover = object({
  date: calendarDate,
  neededCount: integer(),
  filledCount: integer(),
  vacancyCount: integer(),
  firstVacancies: list(boardVacancy),
});
export type DayCover = Infer<typeof dayCover>;

export const boardEndpoints = defineEndpoints({
  listBoardRows: {
    method: 'GET',
    path: '/roster/rows',
    access: 'manager',
    summary: "List people or sites by name, each with a period's shifts, drafts and objections.",
    input: withDateRange(
      object({
        ...scopeFields,
        by: oneOf('person', 'site'),
        search: optional(text({ allowEmpty: true })),
        ...pagingFields,
      }),
      limits.boardDays,
    ),
    output: list(boardRow),
    isPaged: true,
  },
  getBoardSummary: {
    method: 'GET',
    path: '/roster/summary',
    access: 'manager',
    summary: "Count a period's drafts, and each day's needed and filled posts.",
    input: withDateRange(object(scopeFields), limits.boardDays),
    output: object({ draftCount: integer(), days: list(dayCover) }),
    fillsCache: true,
  },
});
