import { defineEndpoints } from './endpoint';
import { limits } from './limits';
import { boolean, integer, text, uuid } from './primitives';
import { dateRangeFields, withDateRange } from './ranges';
import { extend, type Infer, list, nullable, object, oneOf, optional } from './shape';
import { assignmentFields, version } from './shifts';
import { site } from './sites';

export const objection = object({
  code: oneOf(
    'shift_overlap',
    'user_disabled',
    'time_off',
    'qualification_missing',
    'short_rest',
    'week_hours',
    'consecutive_days',
    'absence_reported',
  ),
  message: text(),
  isBlocking: boolean,
});
export type Objection = Infer<typeof objection>;

/** An objection, with the person and the day that it is about. */
export const finding = extend(objection, { subject: text() });
export type Finding = Infer<typeof finding>;

const rosterChange = object({
  /** The client makes the id of a new shift or draft. */
  id: uuid,
  /** The version that the client saw. Absent for a new shift or draft. */
  version: optional(version),
  isDraft: boolean,
  /** The change is refused if this vacancy has been filled meanwhile. */
  vacancyId: optional(uuid),
  /** Null cancels a shift or deletes a draft. */
  assignment: nullable(object(assignmentFields)),
});
export type RosterChange = Infer<typeof rosterChange>;

const draft = object({
  id: uuid,
  ...assignmentFields,
  version,
  site,
  user: object({ id: uuid, fullName: text() }),
});
export type Draft = Infer<typeof draft>;

export const draftingResult = object({
  draftCount: integer(),
  /** Empty in a dry run. */
  draftIds: list(uuid),
  /** The shifts that a blocking rule left out. */
  skippedCount: integer(),
  warnedCount: integer(),
  findings: list(finding),
});
export type DraftingResult = Infer<typeof draftingResult>;

export const scopeFields = { ...dateRangeFields, siteId: optional(uuid) };
const scope = object(scopeFields);
export type RosterScope = Infer<typeof scope>;

/** A count that differs means that another manager has changed the drafts, and gets a 409. */
const draftSelection = withDateRange(extend(scope, { expectedCount: optional(integer()) }));

export const rosterEndpoints = defineEndpoints({
  changeRoster: {
    method: 'POST',
    path: '/roster/changes',
    access: 'manager',
    summary: 'Create, edit and remove shifts and drafts: all of them or none.',
    input: object({
      changes: list(rosterChange, limits.idsPerRequest),
      stopOnWarnings: optional(boolean),
    }),
    output: object({
      isSaved: boolean,
      warnings: list(finding),
      saved: list(object({ id: uuid, version })),
    }),
  },
  getDraft: {
    method: 'GET',
    path: '/roster/drafts/{id}',
    access: 'manager',
    summary: 'Get a draft.',
    output: draft,
  },
  listEntryObjections: {
    method: 'GET',
    path: '/roster/entries/{id}/objections',
    access: 'manager',
    summary: 'List the rules that a stored shift or draft breaks today.',
    output: list(objection),
  },
  publishDrafts: {
    method: 'POST',
    path: '/roster/publish',
    access: 'manager',
    summary: "Turn a period's drafts into shifts, and send each guard one message.",
    input: draftSelection,
    output: object({ shiftCount: integer(), personCount: integer() }),
    isBulk: true,
  },
  discardDrafts: {
    method: 'POST',
    path: '/roster/discard',
    access: 'manager',
    summary: "Delete a period's drafts.",
    input: draftSelection,
    isBulk: true,
  },
  copyWeeks: {
    method: 'POST',
    path: '/roster/copy-weeks',
    access: 'manager',
    summary: 'Repeat the shifts and drafts of some weeks in the weeks after them, as drafts.',
    input: object({
      fromDate: dateRangeFields.fromDate,
      weekCount: integer(1, 8),
      repeatCount: integer(1, 52),
      siteId: optional(uuid),
      dryRun: optional(boolean),
    }),
    output: draftingResult,
    isBulk: true,
  },
  repeatWeekly: {
    method: 'POST',
    path: '/roster/entries/{id}/repeat',
    access: 'manager',
    summary: 'Repeat a shift or draft in the following weeks, as drafts.',
    input: object({ repeatCount: integer(1, 52), dryRun: optional(boolean) }),
    output: draftingResult,
  },
});
