// The real server, in a process of its own because it cannot load under React Native's Jest preset.
import { once } from 'node:events';
import { createServer } from 'node:http';

import createTemplateDatabase from '../../../server/test/support/template-database';
import { startTestServer } from '../../../server/test/support/start-test-server';
import { createTestCompany } from '../../../server/test/support/test-company';

const options = {};
const dropTemplateDatabase = await createTemplateDatabase({
  provide: (name, value) => (options[name] = value),
});
const server = await startTestServer(options);
await dropTemplateDatabase();

const controlHandlers = {
  '/company': async () => ({ origin: server.origin, ...(await createTestCompany(server)) }),
  '/pushes': () => server.notifier.messages,
  '/push-tokens': () => server.queryAsSystem('select user_id as "userId", token from push_tokens'),
};
const controlServer = createServer(async (request, response) => {
  // Babel can block a test's event loop for longer than a kept-alive socket stays open.
  response.setHeader('connection', 'close');
  response.end(JSON.stringify(await controlHandlers[request.url]()));
});
await once(controlServer.listen(0, '127.0.0.1'), 'listening');
process.send(`http://127.0.0.1:${controlServer.address().port}`);

await once(process, 'disconnect');
const loggedErrors = server.takeLoggedErrors();
controlServer.close();
await server.stop();
if (loggedErrors.length > 0) throw new Error(`The server logged ${JSON.stringify(loggedErrors)}`);
