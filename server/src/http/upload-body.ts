import type { IncomingMessage } from 'node:http';

import { ApiError } from '@scheduling/domain/api/errors';
import { formatFileSize } from '@scheduling/domain/text/format-file-size';

/** Frees the connection of a client that has vanished without closing it. */
const IDLE_TIMEOUT_MS = 60_000;

/** Yields a request's bytes, and throws an `ApiError` when they are too many, none, or cut off. */
export async function* readUploadBody(
  request: IncomingMessage,
  maxBytes: number,
): AsyncGenerator<Buffer> {
  const tooLargeError = new ApiError('file_too_large', {
    values: { limit: formatFileSize(maxBytes) },
  });
  if (Number(request.headers['content-length']) > maxBytes) throw tooLargeError;

  let byteCount = 0;
  request.setTimeout(IDLE_TIMEOUT_MS);
  try {
    // Destroying the request would close the socket before the refusal is sent.
    for await (const chunk of request.iterator({
      destroyOnReturn: false,
    }) as AsyncIterable<Buffer>) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) break;
      yield chunk;
    }
  } catch {
    throw new ApiError('file_incomplete');
  } finally {
    // Discards the rest: many clients read no response until they have sent their whole body.
    request.resume();
  }
  request.setTimeout(0);
  if (byteCount > maxBytes) throw tooLargeError;
  if (byteCount === 0) throw new ApiError('file_empty');
}
