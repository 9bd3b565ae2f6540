import { hostname } from 'node:os';

import { afterAll, describe, expect, it, vi } from 'vitest';

import { createRaygunReporter } from '../../adapters/raygun-reporter';
import { startRaygunService } from '../support/raygun-service';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const raygun = await startRaygunService();
const errorReporter = createRaygunReporter({ apiKey: 'test-api-key', ...raygun.clientOptions });
const server = await setUpServer({ errorReporter });
const { guard } = await createTestCompany(server);
afterAll(() => raygun.stop());

const APP_HOST = 'shifts.hanse.example';
const DEVICE_ID = '9F2C41D7-0B6E-4A53-8C1F-7D2E5A6B3C90';
const PUSH_TOKEN = 'ExponentPushToken[request-body]';
const MESSAGE = `Cannot save Amira Haddad\n${guard.email}\n at Lindenweg 4, Hamburg:20457\n${guard.token}`;

const stackCases = [
  {
    engine: 'V8',
    platform: 'web',
    stack: `TypeError: ${MESSAGE}\n    at ShiftCard (https://${APP_HOST}/_expo/index-4f2a.js:12:345)`,
    fileName: 'index-4f2a.js',
  },
  {
    engine: 'Safari',
    platform: 'web',
    stack: `ShiftCard@https://${APP_HOST}/_expo/index-4f2a.js:12:345\nmap@[native code]`,
    fileName: 'index-4f2a.js',
  },
  {
    engine: 'Hermes',
    platform: 'android',
    stack: `TypeError: ${MESSAGE}\n    at ShiftCard (address at index.android.bundle:12:345)\n    at map (native)`,
    fileName: 'index.android.bundle',
  },
  {
    engine: 'Hermes',
    platform: 'ios',
    stack: `TypeError: ${MESSAGE}\n    at ShiftCard (address at /var/containers/${DEVICE_ID}/Shifts.app/main.jsbundle:12:345)`,
    fileName: 'main.jsbundle',
  },
];

async function takeRaygunRequest() {
  await errorReporter.flush();
  const requests = raygun.takeRequests();
  expect(requests).toMatchObject([{ url: '/entries', headers: { 'x-apikey': 'test-api-key' } }]);
  return requests[0];
}

function findPrivateValues({ headers: { host, ...headers }, body }) {
  const requestText = JSON.stringify({ headers, body });
  const personalValues = ['Amira', 'Haddad', 'Lindenweg', guard.email, guard.token, PUSH_TOKEN];
  const machineValues = [APP_HOST, DEVICE_ID, '127.0.0.1', `"${hostname()}"`, process.cwd()];
  return [...personalValues, ...machineValues].filter((value) => requestText.includes(value));
}

async function reportCrash(fields) {
  await guard.call('reportCrash', { name: 'TypeError', stack: '', platform: 'web', ...fields });
  return takeRaygunRequest();
}

describe.each(stackCases)('a crash in $engine on $platform', ({ platform, stack, fileName }) => {
  it('arrives with the user id and its stack frames', async () => {
    const { body } = await reportCrash({ platform, stack });

    expect(body.details.user).toEqual({ identifier: guard.id });
    expect(body.details.error).toMatchObject({
      message: `TypeError in ${platform}`,
      stackTrace: [{ methodName: 'ShiftCard', fileName, lineNumber: 12, columnNumber: 345 }],
    });
  });

  it('contains no private value', async () => {
    expect(findPrivateValues(await reportCrash({ platform, stack }))).toEqual([]);
  });
});

it('replaces a crash name that is not an error class', async () => {
  const { body } = await reportCrash({ name: 'Amira Haddad' });

  expect(body.details.error).toMatchObject({ className: 'Error', message: 'Error in web' });
});

it('skips a stack line that is too long to be a frame', async () => {
  const stack = `TypeError\n${' '.repeat(7_000)}at skipped (/app.js:1:1)\n at kept (/app.js:2:1)`;

  const { body } = await reportCrash({ stack });

  expect(body.details.error.stackTrace).toMatchObject([{ methodName: 'kept' }]);
});

describe('a 500 response', () => {
  async function failRequest() {
    vi.spyOn(server.notifier, 'register').mockRejectedValue(new RangeError(MESSAGE));
    const { status } = await guard.request('registerPushToken', {
      token: PUSH_TOKEN,
      platform: 'ios',
    });
    expect(status).toBe(500);
    expect(server.takeLoggedErrors()).toHaveLength(1);
    return takeRaygunRequest();
  }

  it('arrives with the user id, the route and its stack frames', async () => {
    const { user, error } = (await failRequest()).body.details;

    expect(user).toEqual({ identifier: guard.id });
    expect(error.message).toBe('RangeError in PUT /api/push-token');
    expect(error.stackTrace[0].methodName).toBe('failRequest');
  });

  it('contains no private value', async () => {
    expect(findPrivateValues(await failRequest())).toEqual([]);
  });
});
