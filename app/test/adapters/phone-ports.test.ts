import { getCalendars } from 'expo-localization';
import { Linking, Platform } from 'react-native';

import { createPhonePorts } from '../../adapters/phone/phone-ports';
import { readServerOrigin } from '../../adapters/phone/server-origin';

jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-compressor', () => ({}));
jest.mock('react-native-pdf', () => 'NativePdf');

const ports = createPhonePorts('https://shifts.example.test');

afterEach(() => {
  globalThis.__DEV__ = true;
});

test("directions open the platform's map app at the site", async () => {
  await ports.openDirections({ name: 'Harbour Gate', lat: 53.5413, lng: 9.9845 });

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=53.5413,9.9845',
      android: 'geo:53.5413,9.9845?q=53.5413,9.9845(Harbour%20Gate)',
    }),
  );
});

describe('time zone', () => {
  test("it is the system's", () => {
    getCalendars.mockReturnValue([{ timeZone: 'Pacific/Chatham' }]);

    expect(ports.clock.getTimeZone()).toBe('Pacific/Chatham');
  });

  test("it is Intl's when Intl rejects the system's name", () => {
    getCalendars.mockReturnValue([{ timeZone: 'Unknown/Zone' }]);

    expect(ports.clock.getTimeZone()).toBe(Intl.DateTimeFormat().resolvedOptions().timeZone);
  });
});

describe('an http:// server URL', () => {
  beforeEach(() => {
    process.env.EXPO_PUBLIC_SERVER_URL = 'http://localhost:3000/';
  });

  test('is accepted in development', () => {
    expect(readServerOrigin()).toBe('http://localhost:3000');
  });

  test('is refused in a release', () => {
    globalThis.__DEV__ = false;

    expect(readServerOrigin).toThrow('must be an https:// URL');
  });
});

describe('uncaught errors', () => {
  const error = new Error('Unexpected');
  const defaultHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();

  beforeEach(() => {
    globalThis.HermesInternal = { enablePromiseRejectionTracker };
    ErrorUtils.setGlobalHandler(defaultHandler);
  });

  test('a fatal error ends the app only after it is stored', async () => {
    let isStored = false;
    const wasStoredAtExit = new Promise((resolve) =>
      defaultHandler.mockImplementation(() => resolve(isStored)),
    );
    ports.onUncaughtError(() => new Promise(setImmediate).then(() => (isStored = true)));

    ErrorUtils.getGlobalHandler()(error, true);

    expect(await wasStoredAtExit).toBe(true);
  });

  test('a release reports unhandled rejections', () => {
    globalThis.__DEV__ = false;
    const listener = jest.fn();
    ports.onUncaughtError(listener);

    enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error);

    expect(listener).toHaveBeenCalledWith(error);
  });

  test("development keeps LogBox's rejection tracker", () => {
    ports.onUncaughtError(jest.fn());

    expect(enablePromiseRejectionTracker).not.toHaveBeenCalled();
  });
});
