import Joi from 'joi';

import { defineEndpoints } from './endpoint';
import { pagingFields } from './paging';
import { boolean, email, instant, opaqueString, text, timeZone, uuid } from './primitives';
import {
  defineShape,
  type Infer,
  list,
  nullable,
  object,
  oneOf,
  optional,
  optionalFields,
  refine,
} from './shape';

const role = oneOf('employee', 'manager');
export type Role = Infer<typeof role>;

export const dutyStatus = oneOf('ready', 'off');
export type DutyStatus = Infer<typeof dutyStatus>;

export const mfaMethod = oneOf('totp', 'email');
export type MfaMethod = Infer<typeof mfaMethod>;

// A number copied from a phone's contacts has direction marks, and non-breaking spaces and hyphens.
const phoneText = defineShape<string>(() =>
  Joi.string()
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Zs}/gu, ' ')
    .replace(/\p{Pd}/gu, '-')
    .trim()
    .max(40)
    .allow(''),
);

const phone = refine(phoneText, (value) =>
  /^[+(]*\d[\d ()./-]{2,}$/.test(value) ? undefined : 'Enter a phone number such as +49 40 123456',
);

/** The fields that people edit for themselves. */
export const personalFields = {
  fullName: text(),
  phone,
  address: text({ maxLength: 300, allowEmpty: true, multiline: true }),
  emergencyContact: text({ maxLength: 300, allowEmpty: true, multiline: true }),
};

/** The fields that only a manager edits. */
const accountFields = { email, role, guardId: text({ maxLength: 60, allowEmpty: true }) };

export const userFields = {
  id: uuid,
  companyId: uuid,
  ...accountFields,
  ...personalFields,
  dutyStatus,
  dutyStatusSince: instant,
  timeZone: nullable(timeZone),
  mfaMethod: nullable(mfaMethod),
  active: boolean,
  mustChangePassword: boolean,
  deletionRequestedAt: nullable(instant),
  createdAt: instant,
};

export const user = object(userFields);
export type User = Infer<typeof user>;

const managedUser = object({ ...userFields, isLocked: boolean });
export type ManagedUser = Infer<typeof managedUser>;

const issuedPassword = object({ user: managedUser, temporaryPassword: opaqueString });
export type IssuedPassword = Infer<typeof issuedPassword>;

const editableFields = optionalFields({ ...accountFields, ...personalFields });

export const userEndpoints = defineEndpoints({
  listUsers: {
    method: 'GET',
    path: '/admin/users',
    access: 'manager',
    summary: "List the company's people by name. `search` matches name, email and guard ID.",
    input: object({
      search: optional(text({ allowEmpty: true })),
      ...optionalFields({ role, dutyStatus, active: boolean }),
      ...pagingFields,
    }),
    output: list(managedUser),
    isPaged: true,
  },
  getUser: {
    method: 'GET',
    path: '/admin/users/{id}',
    access: 'manager',
    summary: 'Get one person.',
    output: managedUser,
  },
  createUser: {
    method: 'POST',
    path: '/admin/users',
    access: 'manager',
    summary: 'Create an account. Its temporary password is returned only here.',
    input: object({ ...editableFields, email, fullName: personalFields.fullName }),
    output: issuedPassword,
  },
  updateUser: {
    method: 'PATCH',
    path: '/admin/users/{id}',
    access: 'manager',
    summary: "Edit, disable or re-enable an account. Disabling ends the person's sessions.",
    input: object({ ...editableFields, active: optional(boolean) }),
    output: managedUser,
  },
  unlockUser: {
    method: 'POST',
    path: '/admin/users/{id}/unlock',
    access: 'manager',
    summary: 'Lift a sign-in lock.',
    output: managedUser,
  },
  resetSecondFactor: {
    method: 'POST',
    path: '/admin/users/{id}/reset-second-factor',
    access: 'manager',
    summary: "End the person's sessions and make their next sign-in enrol a new second factor.",
    output: managedUser,
  },
  resetPassword: {
    method: 'POST',
    path: '/admin/users/{id}/reset-password',
    access: 'manager',
    summary: "Issue a new temporary password and end the person's sessions.",
    output: issuedPassword,
  },
});
