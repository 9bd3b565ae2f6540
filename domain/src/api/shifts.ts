import { defineEndpoints } from './endpoint';
import { limits } from './limits';
import { pagingFields } from './paging';
import { boolean, instant, integer, text, uuid } from './primitives';
import { withInstantRange } from './ranges';
import {
  extend,
  type Infer,
  list,
  nullable,
  object,
  oneOf,
  optional,
  optionalFields,
  record,
} from './shape';
import { site } from './sites';
import { personalFields } from './users';

const shiftState = oneOf('assigned', 'confirmed', 'cancelled');
export type ShiftState = Infer<typeof shiftState>;

/** Raised by every edit and by cancelling. Confirming leaves it unchanged. */
export const version = integer(1);

export const assignmentFields = {
  userId: uuid,
  siteId: uuid,
  startAt: instant,
  endAt: instant,
  notes: text({ maxLength: limits.notesLength, allowEmpty: true, multiline: true }),
};

const shiftFields = {
  id: uuid,
  companyId: uuid,
  ...assignmentFields,
  state: shiftState,
  confirmedAt: nullable(instant),
  createdBy: uuid,
  version,
  site,
};

export const shift = object(shiftFields);
export type Shift = Infer<typeof shift>;

const { fullName, phone } = personalFields;
export const managedShift = object({
  ...shiftFields,
  user: object({ id: uuid, fullName, phone, active: boolean }),
});
export type ManagedShift = Infer<typeof managedShift>;

const savedShift = extend(managedShift, {
  warnings: list(object({ code: text(), message: text() })),
});

const skipReason = oneOf('cancelled', 'changed', 'started');
export type SkipReason = Infer<typeof skipReason>;

const confirmationResult = object({
  confirmed: list(uuid),
  skipped: list(object({ id: uuid, reason: skipReason })),
});
export type ConfirmationResult = Infer<typeof confirmationResult>;

export const shiftEndpoints = defineEndpoints({
  listOwnShifts: {
    method: 'GET',
    path: '/shifts',
    access: 'member',
    summary: "List the caller's shifts that start in [from, to), cancelled ones included.",
    input: withInstantRange(object({ from: instant, to: instant })),
    output: list(shift),
    isCachedOffline: true,
  },
  listUpcomingShifts: {
    method: 'GET',
    path: '/shifts/upcoming',
    access: 'member',
    summary: "List the caller's shifts from two days ago onwards, cancelled ones included.",
    output: list(shift),
    isCachedOffline: true,
  },
  getOwnShift: {
    method: 'GET',
    path: '/shifts/{id}',
    access: 'member',
    summary: "Get one of the caller's shifts. A manager may get any of the company's.",
    output: shift,
  },
  confirmShifts: {
    method: 'POST',
    path: '/shifts/confirm',
    access: 'member',
    summary: "Confirm the caller's future shifts in one transaction, and report those skipped.",
    input: object({
      ids: list(uuid, limits.idsPerRequest),
      versions: optional(record(uuid, version)),
    }),
    output: confirmationResult,
  },
  confirmShift: {
    method: 'POST',
    path: '/shifts/{id}/confirm',
    access: 'member',
    summary: "Confirm one of the caller's shifts. This works until the shift ends.",
    input: object({ version: optional(version) }),
    output: shift,
  },
  listManagedShifts: {
    method: 'GET',
    path: '/admin/shifts',
    access: 'manager',
    summary: "List the company's shifts that start in [from, to), by start.",
    input: withInstantRange(
      object({
        from: instant,
        ...optionalFields({ to: instant, userId: uuid, siteId: uuid, state: shiftState }),
        ...pagingFields,
      }),
    ),
    output: list(managedShift),
    isPaged: true,
  },
  countManagedShifts: {
    method: 'GET',
    path: '/admin/shifts/counts',
    access: 'manager',
    summary: "Count the company's shifts that start in [from, to), by state.",
    input: withInstantRange(object({ from: instant, to: instant })),
    output: object({ assigned: integer(), confirmed: integer(), cancelled: integer() }),
  },
  getManagedShift: {
    method: 'GET',
    path: '/admin/shifts/{id}',
    access: 'manager',
    summary: "Get one of the company's shifts with its employee.",
    output: managedShift,
  },
  createShift: {
    method: 'POST',
    path: '/shifts',
    access: 'manager',
    summary: 'Assign a shift and notify the employee.',
    input: object({ ...assignmentFields, notes: optional(assignmentFields.notes) }),
    output: savedShift,
  },
  updateShift: {
    method: 'PATCH',
    path: '/shifts/{id}',
    access: 'manager',
    summary: 'Edit a shift. A new time, site or person makes it Assigned again.',
    input: object(optionalFields({ ...assignmentFields, version })),
    output: savedShift,
  },
  cancelShift: {
    method: 'POST',
    path: '/shifts/{id}/cancel',
    access: 'manager',
    summary: 'Cancel a shift and notify the employee.',
    input: object({ version: optional(version) }),
    output: managedShift,
  },
});
