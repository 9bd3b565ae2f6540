import { defineEndpoints } from './endpoint';
import { limits } from './limits';
import { pagingFields } from './paging';
import { personalFields } from './people';
import { boolean, instant, integer, text, uuid } from './primitives';
import {
  type Infer,
  list,
  nullable,
  object,
  oneOf,
  optional,
  optionalFields,
  record,
  refineField,
} from './shape';
import { site } from './sites';
import { MILLISECONDS_PER_DAY } from '../time/calendar';

const shiftState = oneOf('assigned', 'confirmed', 'cancelled');
export type ShiftState = Infer<typeof shiftState>;

/** Raised by every edit and by cancelling. Confirming leaves it unchanged. */
const version = integer(1);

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

const shift = object(shiftFields);
export type Shift = Infer<typeof shift>;

const { fullName, phone } = personalFields;
const managedShift = object({
  ...shiftFields,
  user: object({ id: uuid, fullName, phone, active: boolean }),
});
export type ManagedShift = Infer<typeof managedShift>;

const skipReason = oneOf('cancelled', 'changed', 'started');
export type SkipReason = Infer<typeof skipReason>;

const confirmationResult = object({
  confirmed: list(uuid),
  skipped: list(object({ id: uuid, reason: skipReason })),
});
export type ConfirmationResult = Infer<typeof confirmationResult>;

function findRangeProblem({ from, to }: { from: string; to?: string }): string | undefined {
  if (to === undefined) return undefined;
  const rangeDays = (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
  if (rangeDays < 0) return 'Must not be before "from"';
  return rangeDays > limits.rangeDays ? `Ask for at most ${limits.rangeDays} days` : undefined;
}

export const shiftEndpoints = defineEndpoints({
  listOwnShifts: {
    method: 'GET',
    path: '/shifts',
    access: 'member',
    summary: "List the caller's shifts that start in [from, to), cancelled ones included.",
    input: refineField(object({ from: instant, to: instant }), 'to', findRangeProblem),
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
    input: refineField(
      object({
        from: instant,
        ...optionalFields({ to: instant, userId: uuid, siteId: uuid, state: shiftState }),
        ...pagingFields,
      }),
      'to',
      findRangeProblem,
    ),
    output: list(managedShift),
    isPaged: true,
  },
  countManagedShifts: {
    method: 'GET',
    path: '/admin/shifts/counts',
    access: 'manager',
    summary: "Count the company's shifts that start in [from, to), by state.",
    input: refineField(object({ from: instant, to: instant }), 'to', findRangeProblem),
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
    output: managedShift,
  },
  updateShift: {
    method: 'PATCH',
    path: '/shifts/{id}',
    access: 'manager',
    summary: 'Edit a shift. A new time, site or person makes it Assigned again.',
    input: object(optionalFields({ ...assignmentFields, version })),
    output: managedShift,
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
