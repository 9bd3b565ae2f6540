import { defineEndpoints } from './endpoint';
import { limits } from './limits';
import { hours, integer, number, text, timeZone, uuid } from './primitives';
import { dateRangeFields, periodFields, withDateRange } from './ranges';
import { draftingResult } from './roster';
import { type Infer, list, nonEmpty, nullable, object, oneOf, optionalFields } from './shape';

const summary = object({
  vacancyCount: integer(),
  filledCount: integer(),
  wishCount: integer(),
  metWishCount: integer(),
  people: list(object({ id: uuid, fullName: text(), earlierHours: hours, addedHours: hours })),
  unfilled: list(
    object({ siteName: text(), zone: timeZone, ...periodFields, count: integer(), reason: text() }),
  ),
});
export type AutoFillSummary = Infer<typeof summary>;

const run = object({
  id: uuid,
  ...dateRangeFields,
  /** Null for all sites. */
  siteIds: nullable(list(uuid)),
  state: oneOf('queued', 'running', 'finished', 'failed'),
  progress: number(0, 1),
  summary: nullable(summary),
});
export type AutoFillRun = Infer<typeof run>;

export const autoFillEndpoints = defineEndpoints({
  startAutoFill: {
    method: 'POST',
    path: '/auto-fill',
    access: 'manager',
    summary:
      "Start a search that fills a period's future vacancies. A company has one run at a time.",
    input: withDateRange(
      object({
        ...dateRangeFields,
        ...optionalFields({ siteIds: nonEmpty(list(uuid, limits.idsPerRequest)), seed: integer() }),
      }),
      limits.boardDays,
    ),
    output: run,
  },
  listAutoFillRuns: {
    method: 'GET',
    path: '/auto-fill',
    access: 'manager',
    summary: "Get the company's run, if there is one, with its progress or its summary.",
    output: list(run),
  },
  stopAutoFill: {
    method: 'POST',
    path: '/auto-fill/{id}/stop',
    access: 'manager',
    summary: 'Finish a run early with the best roster so far.',
  },
  acceptAutoFill: {
    method: 'POST',
    path: '/auto-fill/{id}/accept',
    access: 'manager',
    summary:
      "Store a finished run's shifts as drafts, except those that the plan no longer allows.",
    output: draftingResult,
    isBulk: true,
  },
  discardAutoFill: {
    method: 'DELETE',
    path: '/auto-fill/{id}',
    access: 'manager',
    summary: 'Discard a run.',
  },
});
