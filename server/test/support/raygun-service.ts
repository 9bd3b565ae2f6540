import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** Stands in for Raygun's ingestion API on a loopback port, and records each request. */
export async function startRaygunService() {
  const requests = [];
  const httpServer = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    response.writeHead(202).end();
  }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    clientOptions: { host: '127.0.0.1', port: httpServer.address().port, useSSL: false },
    takeRequests: () => requests.splice(0),
    stop: () => once(httpServer.close(), 'close'),
  };
}
