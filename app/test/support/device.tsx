import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { Platform, Text, TextInput } from 'react-native';

import { INITIAL_TIME } from '../../../server/test/support/stand-ins';

export const PDF_CONTENT = '%PDF-1.7\n%%EOF\n';
const PDF_FILE = {
  uri: 'file:///cache/licence.pdf',
  name: 'licence.pdf',
  mimeType: 'application/pdf',
  sizeBytes: PDF_CONTENT.length,
};

function Picker({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

function createTokenStore() {
  let storedToken = null;
  return {
    read: async () => storedToken,
    write: async (token) => void (storedToken = token),
    clear: async () => void (storedToken = null),
  };
}

function createFiles() {
  return {
    pickFile: async () => PDF_FILE,
    recoverPickedPhoto: async () => null,
    async upload({ url, method, headers, signal }) {
      const response = await fetch(url, { method, headers, signal, body: PDF_CONTENT });
      return { status: response.status, body: await response.text() };
    },
    storeTemporarily: () => PDF_FILE,
    release: jest.fn(),
    releaseAll: jest.fn(),
  };
}

/** Stand-ins for a phone's ports. Its clock shows the server's time, Monday 10 May 2027, 09:00. */
export function createDevice(origin: string) {
  const events = new EventEmitter();
  const pushToken = `ExponentPushToken[${randomUUID()}]`;
  const pendingTaps = [];

  function subscribe(eventName: string, listener) {
    events.on(eventName, listener);
    return () => void events.off(eventName, listener);
  }

  const ports = {
    server: { origin, credentials: 'omit' },
    clock: { now: () => new Date(INITIAL_TIME), getTimeZone: () => 'Europe/Berlin' },
    tokenStore: createTokenStore(),
    notifications: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      async getPushToken() {
        const token = { token: pushToken, platform: Platform.OS };
        // expo-notifications reports every fetched token as a change, on both platforms.
        setTimeout(() => events.emit('token', token));
        return token;
      },
      onTokenChange: (listener) => subscribe('token', listener),
      onReceive: (listener) => subscribe('push', listener),
      onOpen(listener) {
        for (const data of pendingTaps.splice(0)) listener(data);
        return subscribe('tap', listener);
      },
      dismissAll: jest.fn(),
    },
    onNetworkChange: (listener) => subscribe('network', listener),
    onNewRelease: (listener) => subscribe('release', listener),
    openDirections: jest.fn().mockResolvedValue(undefined),
    openSettings: jest.fn(),
    copyText: jest.fn(),
    createUuid: () => randomUUID(),
    files: createFiles(),
    camera: { requestAccess: async () => false },
    PdfView: ({ page }) => <Text>PDF page {page}</Text>,
    ShortcutScope: ({ children }) => children,
    DatePicker: Picker,
    TimePicker: Picker,
  };

  function tapNotification(data) {
    const hadListener = events.emit('tap', data);
    if (!hadListener) pendingTaps.push(data);
  }

  return { ports, events, pushToken, tapNotification };
}
