import type { ComponentType, PropsWithChildren } from 'react';

import type { NotificationData, PushToken } from '@scheduling/domain/api/notifications';
import type { Site } from '@scheduling/domain/api/sites';

import type { Camera, DeviceFiles, PdfViewProps, Sharing } from './file-ports';

export type Unsubscribe = () => void;

export interface Clock {
  now(): Date;
  getTimeZone(): string;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** `blocked` means that only the system's or the browser's settings can grant it. */
export type Permission = 'granted' | 'askable' | 'blocked' | 'unsupported';

/** The device's end of the server's `Notifier`. */
export interface DeviceNotifications {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Null when this device cannot receive pushes. */
  getPushToken(webPushPublicKey: string | null): Promise<PushToken | null>;
  onTokenChange(listener: (token: PushToken) => void): Unsubscribe;
  onReceive(listener: () => void): Unsubscribe;
  /** Also reports, once, a tap that happened before anybody listened. */
  onOpen(listener: (data: NotificationData) => void): Unsubscribe;
  dismissAll(): Promise<void>;
}

export interface PickerProps {
  label: string;
  /** A calendar date or a clock time. Empty when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  /** Enter was pressed on a hardware keyboard. */
  onSubmit?: () => void;
  hasError?: boolean;
}

export interface ShortcutScopeProps extends PropsWithChildren {
  label: string;
  /** By key combination, such as "Control+c" or "Shift+ArrowUp". Command counts as Control. */
  shortcuts: Record<string, () => void>;
}

/** What an entry point hands in. Nothing under `src/` knows the implementations. */
export interface Ports {
  server: { origin: string; credentials: RequestCredentials };
  clock: Clock;
  tokenStore: TokenStore;
  notifications: DeviceNotifications;
  onNetworkChange: (listener: (isConnected: boolean) => void) => Unsubscribe;
  /** A fatal error ends the app only after `listener` has settled. */
  onUncaughtError: (listener: (error: unknown) => Promise<void>) => void;
  /** Reports a downloaded release, which `restartApp` starts. Store builds never have one. */
  onNewRelease: (listener: () => void) => Unsubscribe;
  /** Starts the app afresh, on its first screen. */
  restartApp: () => void;
  /** Rejects when no map app opens. */
  openDirections: (site: Site) => Promise<void>;
  /** Null where an app cannot open its own settings. */
  openSettings: (() => Promise<void>) | null;
  copyText: (text: string) => Promise<unknown>;
  createUuid: () => string;
  files: DeviceFiles;
  sharing: Sharing;
  camera: Camera;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<PickerProps>;
  TimePicker: ComponentType<PickerProps>;
  ShortcutScope: ComponentType<ShortcutScopeProps>;
}
