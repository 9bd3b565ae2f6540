import { NoResultError } from 'kysely';
import pg from 'pg';

import { ApiError } from '@scheduling/domain/api/errors';

/** Raised by the SQL function `set_caller`. */
const INVALID_SESSION_SQLSTATE = 'SS401';
const DEADLOCK_SQLSTATE = '40P01';

const createErrorByConstraint: Record<string, () => ApiError> = {
  users_email_unique: () => new ApiError('email_taken', { field: 'email' }),
  shifts_pkey: () => new ApiError('shift_changed'),
  drafts_pkey: () => new ApiError('shift_changed'),
  shifts_no_overlap: () => new ApiError('shift_overlap'),
};

/** Turns the failures that a caller can act on into `ApiError`, and returns the others unchanged. */
export function translateDatabaseError(
  error: unknown,
  { isConnected }: { isConnected: boolean },
): unknown {
  if (!isConnected) return new ApiError('service_unavailable', { cause: error });
  // `executeTakeFirstOrThrow`: a missing record and somebody else's look the same.
  if (error instanceof NoResultError) return new ApiError('not_found');
  if (!(error instanceof pg.DatabaseError)) return error;
  if (error.code === INVALID_SESSION_SQLSTATE) return new ApiError('session_invalid');
  if (error.code === DEADLOCK_SQLSTATE)
    return new ApiError('service_unavailable', { cause: error });
  return createErrorByConstraint[error.constraint ?? '']?.() ?? error;
}
