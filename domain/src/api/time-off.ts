import { defineEndpoints } from './endpoint';
import { pagingFields } from './paging';
import { boolean, text, uuid } from './primitives';
import { dateRangeFields, withDateRange } from './ranges';
import { type Infer, list, object, oneOf, optional, optionalFields } from './shape';

const state = oneOf('requested', 'approved', 'declined');
const note = text({ allowEmpty: true });

const timeOff = object({
  id: uuid,
  userId: uuid,
  userName: text(),
  ...dateRangeFields,
  note,
  state,
});
export type TimeOff = Infer<typeof timeOff>;

const requestFields = { ...dateRangeFields, note: optional(note) };

/** Cancels the future shifts and deletes the drafts that the time off covers. */
const releaseShifts = optional(boolean);

export const timeOffEndpoints = defineEndpoints({
  listTimeOff: {
    method: 'GET',
    path: '/time-off',
    access: 'member',
    summary:
      "List time off that is undecided or not yet over: the company's for a manager, else the caller's.",
    input: object({ ...optionalFields({ userId: uuid, state }), ...pagingFields }),
    output: list(timeOff),
    isPaged: true,
  },
  getTimeOff: {
    method: 'GET',
    path: '/time-off/{id}',
    access: 'member',
    summary: 'Get one period of time off.',
    output: timeOff,
  },
  requestTimeOff: {
    method: 'POST',
    path: '/time-off',
    access: 'employee',
    summary: 'Ask for time off.',
    input: withDateRange(object(requestFields)),
    output: timeOff,
  },
  withdrawTimeOff: {
    method: 'DELETE',
    path: '/time-off/{id}',
    access: 'employee',
    summary: 'Withdraw a request that is not yet decided.',
  },
  grantTimeOff: {
    method: 'POST',
    path: '/admin/users/{id}/time-off',
    access: 'manager',
    summary: 'Enter approved time off for a person.',
    input: withDateRange(object({ ...requestFields, releaseShifts })),
    output: timeOff,
  },
  decideTimeOff: {
    method: 'POST',
    path: '/time-off/{id}/decision',
    access: 'manager',
    summary: 'Approve or decline time off. Declining also takes back an approval.',
    input: object({ state: oneOf('approved', 'declined'), releaseShifts }),
    output: timeOff,
  },
});
