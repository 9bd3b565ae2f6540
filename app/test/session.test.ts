import AsyncStorage from '@react-native-async-storage/async-storage';

import { readCacheEntry, writeCacheEntry } from '@/data/offline-cache';
import { useSessionStore } from '@/data/session-store';
import { ApiError } from '@scheduling/domain/api/errors';
import { profileEndpoints } from '@scheduling/domain/api/profile';

import { startServices, startSignedInServices } from './support/app-process';
import { createCompany } from './support/backend';
import { createDevice } from './support/device';
import { disconnectNetwork, interceptRequests, restoreNetwork } from './support/network';

let company, device, services;
beforeEach(async () => {
  company = await createCompany();
  device = createDevice(company.origin);
  services = await startSignedInServices(device, company.guard);
});
afterEach(() => jest.useRealTimers());

const getProfile = () => services.api.call(profileEndpoints.getProfile, {});
const getAccount = () => useSessionStore.getState().account;

async function restartApp() {
  services = await startServices(device);
  await services.session.restore();
}

function buildErrorResponse(code: string) {
  const error = new ApiError(code);
  return Response.json(error.toBody(), { status: error.status });
}

/** Answers the next `requestCount` profile requests with 401. */
function refuseProfileRequests(requestCount: number) {
  let remainingCount = requestCount;
  interceptRequests('/profile', (_init, sendToServer) =>
    remainingCount-- > 0 ? buildErrorResponse('session_invalid') : sendToServer(),
  );
}

function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

describe('refresh', () => {
  test('parallel requests share one', async () => {
    const sendRefresh = jest.fn((_init, sendToServer) => sendToServer());
    interceptRequests('/auth/refresh', sendRefresh);
    refuseProfileRequests(3);

    await Promise.all([getProfile(), getProfile(), getProfile()]);

    expect(sendRefresh).toHaveBeenCalledTimes(1);
  });

  test('a second refusal signs out', async () => {
    refuseProfileRequests(2);

    await expect(getProfile()).rejects.toThrow();

    expect(getAccount()).toBeNull();
  });

  test.each([
    ['a 503', () => buildErrorResponse('service_unavailable')],
    ["a proxy's 502 page", () => new Response('<h1>Bad Gateway</h1>', { status: 502 })],
    ["a captive portal's 401 page", () => new Response('<h1>Wi-Fi</h1>', { status: 401 })],
  ])('%s does not sign out', async (_name, respond) => {
    interceptRequests('/auth/refresh', respond);
    refuseProfileRequests(1);

    await expect(getProfile()).rejects.toThrow();

    expect(getAccount()).not.toBeNull();
  });

  test('a timeout after 10 s does not sign out', async () => {
    jest.useFakeTimers();
    interceptRequests('/auth/refresh', waitForAbort);

    const refresh = services.session.refresh();
    jest.advanceTimersByTime(10_000);

    await expect(refresh).rejects.toMatchObject({ code: 'unreachable' });
    expect(getAccount()).not.toBeNull();
  });

  test('a disabled user is signed out', async () => {
    await company.manager.call('updateUser', { id: company.guard.id, active: false });

    await expect(getProfile()).rejects.toMatchObject({ code: 'session_invalid' });

    expect(getAccount()).toBeNull();
  });
});

describe('sign-out', () => {
  test('it erases the cache, the files and the delivered notifications', async () => {
    writeCacheEntry('shifts', ['Harbour Gate'], device.ports.clock.now());

    await services.session.signOut();
    await restartApp();

    expect(readCacheEntry('shifts')).toBeUndefined();
    expect(device.ports.files.releaseAll).toHaveBeenCalled();
    expect(device.ports.notifications.dismissAll).toHaveBeenCalled();
  });

  test('the next sign-in erases a cache entry that survived it', async () => {
    await services.session.signOut();
    writeCacheEntry('shifts', ['Harbour Gate'], device.ports.clock.now());

    await services.session.start(company.manager.session);

    expect(readCacheEntry('shifts')).toBeUndefined();
  });

  test('a response that arrives after it is dropped', async () => {
    interceptRequests('/profile', async (_init, sendToServer) => {
      const response = await sendToServer();
      await services.session.signOut();
      return response;
    });

    await expect(getProfile()).rejects.toMatchObject({ code: 'session_invalid' });
  });
});

describe('sign-out while offline, then a restart', () => {
  beforeEach(async () => {
    disconnectNetwork();
    await services.session.signOut();
    restoreNetwork();
    await restartApp();
  });

  test('the remaining token loads nothing', async () => {
    await expect(getProfile()).rejects.toMatchObject({ code: 'session_invalid' });
  });

  test('the pending revocation ends the session on the server', async () => {
    await services.session.finishRevocation();

    expect((await company.guard.request('getProfile')).status).toBe(401);
  });
});

describe('restart', () => {
  test('the session continues', async () => {
    await restartApp();

    expect(await getProfile()).toMatchObject({ id: company.guard.id });
  });

  test('the token is not in unencrypted storage', async () => {
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(JSON.stringify(storedEntries)).not.toContain(company.guard.token);
  });

  test('a reinstall wipes the token that the keychain kept', async () => {
    await AsyncStorage.clear();

    await restartApp();

    expect(await device.ports.tokenStore.read()).toBeNull();
  });

  test('after 30 days, sign-in is required even offline', async () => {
    device.ports.clock.now = () => new Date('2027-06-09T07:00:00Z');
    disconnectNetwork();

    await restartApp();

    expect(getAccount()).toBeNull();
  });
});
