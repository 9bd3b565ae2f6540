import type { Endpoint, EndpointInput, EndpointOutput } from '@scheduling/domain/api/endpoint';
import { buildRequest } from '@scheduling/domain/api/request';

import type { LocalFile } from '../file-ports';

import type { Services } from './services';
import {
  buildAuthorization,
  readResponse,
  throwUnreachable,
  REQUEST_TIMEOUT_MS,
} from './transport';

interface TransferOptions {
  /** Cancels the transfer. */
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
  stallTimeoutMs?: number;
}

/** A file may take minutes on a slow line, so only a pause in its progress counts as a timeout. */
async function runUntilStalled<Result>(
  { signal: cancelSignal, stallTimeoutMs = REQUEST_TIMEOUT_MS }: TransferOptions,
  transfer: (signal: AbortSignal, reportProgress: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, cancelSignal?.aborted ? 0 : stallTimeoutMs);
  cancelSignal?.addEventListener('abort', abort);
  try {
    return await transfer(controller.signal, () => {
      clearTimeout(timer);
      timer = setTimeout(abort, stallTimeoutMs);
    });
  } catch (error) {
    if (cancelSignal?.aborted) throw error;
    return throwUnreachable();
  } finally {
    clearTimeout(timer);
  }
}

export function uploadFile<E extends Endpoint & { method: 'PUT' | 'POST' }>(
  { api, server, files }: Services,
  endpoint: E,
  input: EndpointInput<E>,
  { file, ...options }: TransferOptions & { file: LocalFile },
): Promise<EndpointOutput<E>> {
  return api.authorize(async (token) => {
    const response = await runUntilStalled(options, (signal, reportProgress) =>
      files.upload({
        url: server.origin + buildRequest(endpoint, input).url,
        method: endpoint.method,
        headers: { ...buildAuthorization(token), 'content-type': file.mimeType },
        file,
        signal,
        onProgress(sentBytes) {
          reportProgress();
          options.onProgress?.(sentBytes / file.sizeBytes);
        },
      }),
    );
    return readResponse(response) as EndpointOutput<E>;
  });
}

/** Resolves to a temporary file. Release it when it is no longer shown. */
export async function downloadFile<E extends Endpoint>(
  { api, server, files }: Services,
  endpoint: E,
  input: EndpointInput<E>,
  { fileName, ...options }: TransferOptions & { fileName: string },
): Promise<LocalFile> {
  const url = server.origin + buildRequest(endpoint, input).url;
  const { chunks, response } = await api.authorize(async (token) => {
    const download = await runUntilStalled(options, async (signal, reportProgress) => {
      const response = await fetch(url, {
        headers: buildAuthorization(token),
        credentials: server.credentials,
        signal,
      });
      return response.ok
        ? { response, chunks: await readChunks(response, reportProgress), errorBody: null }
        : { response, chunks: [], errorBody: await response.text() };
    });
    if (download.errorBody !== null)
      readResponse({ status: download.response.status, body: download.errorBody });
    return download;
  });
  return files.storeTemporarily(chunks, fileName, response.headers.get('content-type') ?? '');
}

async function readChunks({ body }: Response, reportProgress: () => void) {
  const reader = body?.getReader();
  const chunks = [];
  for (let chunk = await reader?.read(); chunk?.value; chunk = await reader?.read()) {
    chunks.push(chunk.value);
    reportProgress();
  }
  return chunks;
}
