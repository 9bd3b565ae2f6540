import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';

import { DeviceTimeProvider } from '@/data/device-time';
import { useServices } from '@/data/services';
import { useRole } from '@/data/session-store';
import { useConnectionMonitor } from '@/data/use-connection-monitor';
import { ConfirmationHost } from '@/ui/overlay/confirmation';
import { ToastHost } from '@/ui/overlay/toast';
import { DISPLAY_FONT } from '@/ui/theme';
import { ThemeProvider } from '@/ui/theme-provider';

import { NewReleaseNotice } from './new-release-notice';

export function RootLayout() {
  const { session } = useServices();
  const [isFontLoaded, fontError] = useFonts({ [DISPLAY_FONT]: BarlowSemiCondensed_600SemiBold });
  const [isSessionRestored, setIsSessionRestored] = useState(false);
  const isReady = isSessionRestored && (isFontLoaded || fontError !== null);

  useEffect(() => {
    void session.restore().finally(() => setIsSessionRestored(true));
  }, [session]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider>
      <DeviceTimeProvider>
        <StatusBar style="light" />
        <RoleNavigator />
        <NewReleaseNotice />
        <ToastHost />
        <ConfirmationHost />
      </DeviceTimeProvider>
    </ThemeProvider>
  );
}

function RoleNavigator() {
  const role = useRole();
  useConnectionMonitor();

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Protected guard={role === 'employee'}>
        <Stack.Screen name="(employee)" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'manager'}>
        <Stack.Screen name="(manager)/manage" />
      </Stack.Protected>
      <Stack.Protected guard={role === undefined}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
