import { type ErrorBoundaryProps, SplashScreen } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/data/connection-store';
import { enqueueCrash } from '@/data/crash-store';
import { clearOfflineCache } from '@/data/offline-cache';
import { useServices } from '@/data/services';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { useColors } from '@/ui/theme';

export function CrashScreen({ error }: ErrorBoundaryProps) {
  const colors = useColors();
  const { restartApp } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    SplashScreen.hide();
    void enqueueCrash(error);
  }, [error]);

  function recoverFromCrash() {
    // A cached response that caused the crash would cause it again. Offline, nothing can replace it.
    if (isOnline) clearOfflineCache();
    restartApp();
  }

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        icon={TriangleAlert}
        title="This screen stopped working"
        message="Nothing that you saved is lost."
      >
        <Button label="Back to the start" variant="primary" onPress={recoverFromCrash} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
