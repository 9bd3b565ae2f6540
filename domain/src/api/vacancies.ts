import { defineEndpoints } from './endpoint';
import { limits } from './limits';
import { pagingFields } from './paging';
import { boolean, hours, instant, text, uuid } from './primitives';
import { periodFields, withInstantRange } from './ranges';
import { type Infer, list, object, optional } from './shape';
import { site } from './sites';
import { dutyStatus, personalFields } from './users';

export const vacancy = object({ id: uuid, siteId: uuid, ...periodFields, isOneOff: boolean, site });
export type Vacancy = Infer<typeof vacancy>;

const candidate = object({
  id: uuid,
  userId: uuid,
  fullName: personalFields.fullName,
  phone: personalFields.phone,
  dutyStatus,
  eligible: boolean,
  /** What rules the person out or, if they are eligible, the warnings. */
  reasons: list(text()),
  knowsSite: boolean,
  /** Already booked in the shift's week. */
  weekHours: hours,
});
export type Candidate = Infer<typeof candidate>;

const candidateQuery = object({ search: optional(text({ allowEmpty: true })), ...pagingFields });

export const vacancyEndpoints = defineEndpoints({
  listVacancies: {
    method: 'GET',
    path: '/vacancies',
    access: 'manager',
    summary: 'List the needed cover that starts in [from, to) and that no shift or draft fills.',
    input: withInstantRange(
      object({ from: instant, to: instant, siteId: optional(uuid), ...pagingFields }),
      limits.planDays,
    ),
    output: list(vacancy),
    isPaged: true,
    fillsCache: true,
  },
  getVacancy: {
    method: 'GET',
    path: '/vacancies/{id}',
    access: 'manager',
    summary: 'Get a vacancy, as long as it is unfilled.',
    output: vacancy,
  },
  createVacancy: {
    method: 'POST',
    path: '/vacancies',
    access: 'manager',
    summary: 'Add a one-off vacancy.',
    input: object({ siteId: uuid, ...periodFields }),
    output: vacancy,
  },
  deleteVacancy: {
    method: 'DELETE',
    path: '/vacancies/{id}',
    access: 'manager',
    summary: 'Delete a one-off vacancy.',
  },
  listVacancyCandidates: {
    method: 'GET',
    path: '/vacancies/{id}/candidates',
    access: 'manager',
    summary: 'Rank the active employees for a vacancy, best first.',
    input: candidateQuery,
    output: list(candidate),
    isPaged: true,
  },
  listShiftCandidates: {
    method: 'GET',
    path: '/shifts/{id}/candidates',
    access: 'manager',
    summary: 'Rank the employees who could take over a shift, best first.',
    input: candidateQuery,
    output: list(candidate),
    isPaged: true,
  },
});
