import { defineEndpoints } from './endpoint';
import { limits } from './limits';
import { calendarDate, integer, uuid } from './primitives';
import { dailyTimeFields, weekdays, withDateRange } from './ranges';
import { type Infer, list, nullable, object, optional } from './shape';

const needFields = {
  weekdays,
  ...dailyTimeFields,
  headcount: integer(1, limits.headcount),
  fromDate: calendarDate,
  untilDate: nullable(calendarDate),
};

const needInput = withDateRange(
  object({ ...needFields, untilDate: optional(needFields.untilDate) }),
  Infinity,
);

const coverNeed = object({ id: uuid, siteId: uuid, ...needFields });
export type CoverNeed = Infer<typeof coverNeed>;

export const coverEndpoints = defineEndpoints({
  listCoverNeeds: {
    method: 'GET',
    path: '/sites/{id}/needs',
    access: 'manager',
    summary: 'List the cover that a site needs.',
    output: list(coverNeed),
  },
  addCoverNeed: {
    method: 'POST',
    path: '/sites/{id}/needs',
    access: 'manager',
    summary: "Add a recurring need, in the site's time zone.",
    input: needInput,
    output: coverNeed,
  },
  replaceCoverNeed: {
    method: 'PUT',
    path: '/needs/{id}',
    access: 'manager',
    summary: 'Replace a need.',
    input: needInput,
    output: coverNeed,
  },
  deleteCoverNeed: {
    method: 'DELETE',
    path: '/needs/{id}',
    access: 'manager',
    summary: 'Delete a need. Its shifts stay.',
  },
});
