import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

const buildError = (error: string) => ({ status: 'error', message: error, details: { error } });
const buildFailure = (status: number, code: string) => ({
  status,
  body: { errors: [{ code, message: code }] },
});

/** Expo's push API on loopback. Set EXPO_BASE_URL to `origin` before expo-server-sdk is imported. */
export async function startExpoPushService() {
  const batches = [];
  /** `{ status, code }` answers for the next requests. */
  const requestFailures = [];
  // Each of these is keyed by push token.
  const ticketErrors = new Map<string, string>();
  const receiptErrors = new Map<string, string>();
  const projects = new Map<string, string>();
  const receipts = new Map<string, object>();

  function issueTicket({ to }) {
    if (ticketErrors.has(to)) return buildError(ticketErrors.get(to));
    const id = randomUUID();
    receipts.set(id, receiptErrors.has(to) ? buildError(receiptErrors.get(to)) : { status: 'ok' });
    return { status: 'ok', id };
  }

  function buildResponse({ url, headers }, payload) {
    const failure = requestFailures.shift();
    if (failure) return buildFailure(failure.status, failure.code);
    if (url.endsWith('/getReceipts')) {
      return {
        status: 200,
        body: { data: Object.fromEntries(payload.ids.map((id) => [id, receipts.get(id)])) },
      };
    }
    if (new Set(payload.map(({ to }) => projects.get(to))).size > 1)
      return buildFailure(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS');
    batches.push({ messages: payload, headers, receivedAt: performance.now() });
    return { status: 200, body: { data: payload.map(issueTicket) } };
  }

  const httpServer = createServer(async (request, response) => {
    const isGzipped = request.headers['content-encoding'] === 'gzip';
    const { status, body } = buildResponse(
      request,
      await json(isGzipped ? request.pipe(createGunzip()) : request),
    );
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${httpServer.address().port}`,
    batches,
    requestFailures,
    ticketErrors,
    receiptErrors,
    projects,
    stop: () => httpServer.close().closeAllConnections(),
  };
}
