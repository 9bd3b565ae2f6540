import { text } from './primitives';
import { type Infer, object, optional, record } from './shape';

export type FieldProblems = Record<string, string>;

/** Every error code of the API, with its HTTP status and the text that users read. */
const errorCatalog = {
  wrong_credentials: { status: 401, message: 'Wrong credentials' },
  code_invalid: { status: 401, message: 'Code invalid' },
  code_reused: { status: 401, message: 'That code was already used. Wait for the next one.' },
  account_disabled: { status: 401, message: 'Account disabled' },
  temporary_password_expired: {
    status: 401,
    message: 'Your temporary password has expired. Ask your manager for a new one.',
  },
  ticket_invalid: { status: 401, message: 'That took too long. Sign in again to carry on.' },
  session_invalid: { status: 401, message: 'Your session has ended. Sign in again.' },

  wrong_role: { status: 403, message: 'Your role cannot do this.' },
  not_found: { status: 404, message: 'This was removed, or it is no longer yours.' },

  email_taken: { status: 409, message: 'Another account already uses this email address.' },
  last_manager: { status: 409, message: 'The company needs at least one active manager.' },
  user_has_shifts: {
    status: 409,
    message: "Managers have no shifts. Reassign this person's future shifts first.",
  },
  codes_not_mailed: {
    status: 409,
    message: 'This account takes its codes from an authenticator app.',
  },
  recovery_not_offered: { status: 409, message: 'Ask your manager to reset your password.' },
  user_disabled: { status: 409, message: 'The account is disabled' },
  time_off: { status: 409, message: 'Has approved time off' },
  qualification_missing: { status: 409, message: 'A required qualification is missing' },
  drafts_changed: {
    status: 409,
    message: 'Another manager has just changed the drafts. Check the plan, then try again.',
  },
  too_many_shifts: {
    status: 413,
    message: 'That is more than {limit} shifts at once. Choose a shorter period.',
  },
  shift_overlap: { status: 409, message: 'Overlaps an existing shift' },
  shift_cancelled: { status: 409, message: 'This shift was cancelled.' },
  auto_fill_exists: { status: 409, message: 'Accept or discard the current auto-fill first.' },
  auto_fill_unfinished: { status: 409, message: 'The search has not finished.' },
  too_many_wishes: { status: 409, message: 'Remove some wishes first.' },
  absence_retracted: { status: 409, message: 'Not released: this guard can work after all.' },
  offer_taken: { status: 409, message: 'Too late: this has been taken.' },
  offer_closed: { status: 409, message: 'This is no longer open.' },
  nobody_eligible: {
    status: 409,
    message: 'Nobody can be asked: none of them is available for this.',
  },
  exchange_pending: {
    status: 409,
    message: 'You have already asked a colleague about this shift.',
  },
  exchange_not_possible: { status: 409, message: 'That does not work with the current plan.' },
  shift_started: { status: 409, message: 'This shift has already started.' },
  shift_ended: { status: 409, message: 'This shift has already ended.' },
  shift_changed: {
    status: 409,
    message: 'This shift was changed after you opened it. Check the new details first.',
  },

  already_decided: { status: 409, message: 'This has already been decided.' },
  document_exists: { status: 409, message: 'This document already has its file.' },
  document_approved: { status: 409, message: 'An approved document cannot be deleted.' },
  file_missing: { status: 409, message: 'Upload the file first.' },
  too_many_documents: {
    status: 409,
    message: 'You can keep {limit} documents. Delete one, or ask a manager to archive one.',
  },

  file_too_large: { status: 413, message: 'The file is too large. The limit is {limit}.' },
  photo_too_large: {
    status: 413,
    message: 'The photo has too many pixels. Take it at a lower resolution.',
  },
  file_type_unsupported: { status: 415, message: 'This file is neither a PDF nor a JPEG photo.' },
  file_empty: { status: 422, message: 'The file is empty.' },
  file_incomplete: { status: 422, message: 'Only part of the file arrived. Send it again.' },
  photo_damaged: {
    status: 422,
    message: 'The photo is damaged or incomplete. Choose another one.',
  },

  import_too_large: {
    status: 413,
    message: 'The file has more than {limit}. Split it into smaller files.',
  },
  import_type_unsupported: {
    status: 415,
    message: 'This file cannot be read. Save it without a password, as .xlsx or as CSV UTF-8.',
  },
  import_not_utf8: {
    status: 422,
    message:
      'The text in this file is not UTF-8, so names could come out wrong. In Excel, choose Save As, then “CSV UTF-8” or .xlsx.',
  },
  import_quotes_unbalanced: {
    status: 422,
    message: 'A value in row {row} starts with a quotation mark and does not end with one.',
  },
  import_not_ready: { status: 422, message: 'Nothing was saved. {reason}' },

  payload_too_large: { status: 413, message: 'The request is too large.' },
  unsupported_media_type: { status: 415, message: 'Send the request as application/json.' },
  invalid_input: { status: 422, message: 'Some fields need correcting.' },

  sign_in_locked: { status: 429, message: 'Too many failed attempts. Try again in {duration}.' },
  sign_in_blocked: {
    status: 429,
    message: 'Too many wrong codes. Ask your manager to unlock your account.',
  },
  code_just_mailed: {
    status: 429,
    message: 'A code is on its way. Wait a moment before asking again.',
  },
  rate_limited: { status: 429, message: 'Too many requests. Wait a moment and try again.' },

  internal_error: { status: 500, message: 'Something went wrong on the server. Try again.' },
  service_unavailable: { status: 503, message: 'The server is busy or restarting. Try again.' },
  storage_unavailable: {
    status: 503,
    message: 'The server cannot reach its files. Try again later.',
  },
  mail_unavailable: {
    status: 503,
    message: 'The code could not be mailed. Try again in a moment.',
  },
} as const;

export type ErrorCode = keyof typeof errorCatalog;

export function getErrorMessage(code: ErrorCode): string {
  return errorCatalog[code].message;
}

export const errorBody = object({
  code: text(),
  message: text(),
  fields: optional(record(text(), text())),
});

export type ErrorBody = Infer<typeof errorBody>;

interface ApiErrorOptions {
  /** The input field under which a form shows the error's own message. */
  field?: string;
  /** A separate problem for each input field. */
  fields?: FieldProblems;
  /** Overrides the catalog's message, for example with a rule violation. */
  message?: string;
  /** Values for the `{placeholders}` of the message. */
  values?: Record<string, string>;
  /** Logged, and never sent to the client. */
  cause?: unknown;
}

const MAX_PROBLEMS_IN_MESSAGE = 5;

/** A refusal that the caller can act on. Any other error is reported as `internal_error`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields: FieldProblems | undefined;

  constructor(code: ErrorCode, options: ApiErrorOptions = {}) {
    const { field, fields, message = getErrorMessage(code), values = {}, cause } = options;
    super(
      message.replace(/\{(\w+)\}/g, (placeholder, name: string) => values[name] ?? placeholder),
      { cause },
    );
    // A client that shows only the message still learns the cause.
    if (fields)
      this.message = Object.entries(fields)
        .slice(0, MAX_PROBLEMS_IN_MESSAGE)
        .map(([name, problem]) => `${name}: ${problem}`)
        .join('; ');
    this.code = code;
    this.status = errorCatalog[code].status;
    this.fields = field === undefined ? fields : { [field]: this.message };
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** Turns the result of a `find…Problem` rule into a 422 under `field`. */
export function assertNoProblem(field: string, problem: string | undefined): void {
  if (problem !== undefined) throw new ApiError('invalid_input', { fields: { [field]: problem } });
}
