import { defineEndpoints } from './endpoint';
import { pagingFields } from './paging';
import { integer, text, uuid } from './primitives';
import { type Infer, list, object, optional } from './shape';
import { managedShift } from './shifts';
import { vacancy } from './vacancies';

const coverageGap = object({
  id: text(),
  userId: uuid,
  userName: text(),
  /** Such as "First aid ends 14 May". */
  cause: text(),
  shiftIds: list(uuid),
});
export type CoverageGap = Infer<typeof coverageGap>;

export const attentionEndpoints = defineEndpoints({
  countPendingReviews: {
    method: 'GET',
    path: '/admin/pending-reviews',
    access: 'manager',
    summary: "Count what awaits a manager's decision.",
    output: object({ documents: integer(), deletionRequests: integer(), timeOff: integer() }),
  },
  listUrgentVacancies: {
    method: 'GET',
    path: '/admin/urgent/vacancies',
    access: 'manager',
    summary: 'List the vacancies that are running or start within 48 hours.',
    input: object(pagingFields),
    output: list(vacancy),
    isPaged: true,
    fillsCache: true,
  },
  listUrgentUnconfirmedShifts: {
    method: 'GET',
    path: '/admin/urgent/unconfirmed-shifts',
    access: 'manager',
    summary: 'List the unconfirmed shifts that are running or start within 48 hours.',
    input: object(pagingFields),
    output: list(managedShift),
    isPaged: true,
  },
  countUrgentDrafts: {
    method: 'GET',
    path: '/admin/urgent/draft-count',
    access: 'manager',
    summary: 'Count the drafts that are running or start within 48 hours.',
    output: object({ count: integer() }),
  },
  listCoverageGaps: {
    method: 'GET',
    path: '/coverage-gaps',
    access: 'member',
    summary:
      'List booked shifts that their person may no longer work, by cause, earliest first. An employee gets their own.',
    input: object({ userId: optional(uuid), ...pagingFields }),
    output: list(coverageGap),
    isPaged: true,
  },
});
