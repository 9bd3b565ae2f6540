import type { ErrorBody, ErrorCode, FieldProblems } from '@scheduling/domain/api/errors';

/** The server's codes, and the one failure that it cannot report itself. */
type RequestErrorCode = ErrorCode | 'unreachable';

export class RequestError extends Error {
  readonly code: RequestErrorCode;
  readonly fields: FieldProblems;

  constructor(
    readonly status: number,
    { code, message, fields = {} }: ErrorBody,
  ) {
    super(message);
    this.code = code as RequestErrorCode;
    this.fields = fields;
  }
}

export function createUnreachableError(
  message = "Can't reach the server, try again",
): RequestError {
  return new RequestError(0, { code: 'unreachable', message });
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): error is RequestError {
  return error instanceof RequestError && error.code === code;
}

/** Text for the user. The messages of other errors are written for developers. */
export function describeError(error: unknown): string {
  if (!(error instanceof RequestError)) return 'Something went wrong. Try again.';
  return Object.values(error.fields)[0] ?? error.message;
}
