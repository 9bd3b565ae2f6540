import { companyFields } from './company';
import { defineEndpoints } from './endpoint';
import { boolean, calendarDate, instant, text, uuid } from './primitives';
import {
  extend,
  type Infer,
  list,
  nullable,
  object,
  optional,
  optionalFields,
  optionalOrEmpty,
} from './shape';

export const qualificationName = text({ maxLength: 100 });

const optionalDetails = optionalFields({
  validUntil: nullable(calendarDate),
  /** Sets the warning time for this name across the company. The company's own is the minimum. */
  warnDays: optionalOrEmpty(companyFields.warnDays),
});

export const qualification = object({
  id: uuid,
  userId: uuid,
  name: qualificationName,
  grantedOn: calendarDate,
  validUntil: nullable(calendarDate),
  /** The first day on which it no longer counts. */
  withdrawnOn: nullable(calendarDate),
  /** The person holds a later one of the same name. */
  isRenewed: boolean,
  warnDays: companyFields.warnDays,
  recordedBy: uuid,
  recordedAt: instant,
});
export type Qualification = Infer<typeof qualification>;

export const qualificationEndpoints = defineEndpoints({
  listQualificationNames: {
    method: 'GET',
    path: '/admin/qualification-names',
    access: 'manager',
    summary: 'List the names that the company uses.',
    output: list(qualificationName),
  },
  listQualifications: {
    method: 'GET',
    path: '/admin/users/{id}/qualifications',
    access: 'manager',
    summary: "List a person's qualifications, past ones included, with who recorded each.",
    output: list(extend(qualification, { recordedByName: text() })),
  },
  addQualification: {
    method: 'POST',
    path: '/admin/users/{id}/qualifications',
    access: 'manager',
    summary: 'Record a qualification or its renewal. A known name keeps its first spelling.',
    input: object({ name: qualificationName, grantedOn: calendarDate, ...optionalDetails }),
    output: qualification,
  },
  updateQualification: {
    method: 'PATCH',
    path: '/admin/qualifications/{id}',
    access: 'manager',
    summary: 'Correct a qualification.',
    input: object({
      ...optionalFields({ name: qualificationName, grantedOn: calendarDate }),
      ...optionalDetails,
    }),
    output: qualification,
  },
  withdrawQualification: {
    method: 'POST',
    path: '/admin/qualifications/{id}/withdraw',
    access: 'manager',
    summary: "Withdraw a person's qualification of this name from a date, by default today.",
    input: object({ withdrawnOn: optional(calendarDate) }),
    output: qualification,
  },
});
