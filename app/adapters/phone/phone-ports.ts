import { reloadAppAsync } from 'expo';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import { IANAZone } from 'luxon';
import { Linking, Platform } from 'react-native';

import type { Ports } from '@/ports';
import { buildAppleMapsUrl, buildGeoUri } from '@scheduling/domain/sites/directions';

import { phoneCamera } from './camera';
import { phoneFiles } from './files';
import { phoneNotifications } from './notifications';
import { PdfView } from './pdf-view';
import { DatePicker, TimePicker } from './pickers';
import { phoneSharing } from './sharing';
import { onUncaughtError } from './uncaught-errors';

const TOKEN_KEY = 'session-token';

function getTimeZone(): string {
  // The system's value follows a change at once, but Hermes's Intl does not know every name.
  const systemZone = getCalendars()[0].timeZone;
  return systemZone && IANAZone.create(systemZone).isValid
    ? systemZone
    : Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function createPhonePorts(origin: string): Ports {
  return {
    // Without "omit", the platform's cookie jar would keep a second copy of the session token.
    server: { origin, credentials: 'omit' },
    clock: { now: () => new Date(), getTimeZone },
    tokenStore: {
      read: () => getItemAsync(TOKEN_KEY),
      // The default, "when unlocked", fails if the screen locks during a launch or a refresh.
      write: (token) =>
        setItemAsync(TOKEN_KEY, token, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
      clear: () => deleteItemAsync(TOKEN_KEY),
    },
    notifications: phoneNotifications,
    onNetworkChange(listener) {
      const subscription = addNetworkStateListener(({ isConnected }) =>
        listener(isConnected !== false),
      );
      return () => subscription.remove();
    },
    onUncaughtError,
    onNewRelease: () => () => undefined,
    restartApp: () => void reloadAppAsync(),
    async openDirections(site) {
      // Not `canOpenURL`, which returns false for any scheme that the manifest does not list.
      await Linking.openURL(Platform.OS === 'ios' ? buildAppleMapsUrl(site) : buildGeoUri(site));
    },
    openSettings: () => Linking.openSettings(),
    copyText: (text) => setStringAsync(text),
    createUuid: randomUUID,
    files: phoneFiles,
    sharing: phoneSharing,
    camera: phoneCamera,
    PdfView,
    DatePicker,
    TimePicker,
    // A tablet uses the board's buttons.
    ShortcutScope: ({ children }) => children,
  };
}
