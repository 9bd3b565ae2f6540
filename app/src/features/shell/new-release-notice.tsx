import { useEffect, useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useServices } from '@/data/services';
import { Notice } from '@/ui/notice';
import { askConfirmation } from '@/ui/overlay/confirmation';
import { useColors } from '@/ui/theme';

const RESTART_CONFIRMATION = {
  title: 'Restart with the new version?',
  message: 'Save anything that you have typed first. You stay signed in.',
  confirmLabel: 'Restart',
};

/** The app never restarts by itself, because that would discard unsaved input. */
export function NewReleaseNotice() {
  const colors = useColors();
  const { onNewRelease, restartApp } = useServices();
  const [hasNewRelease, setHasNewRelease] = useState(false);

  useEffect(() => onNewRelease(() => setHasNewRelease(true)), [onNewRelease]);

  async function confirmRestart() {
    if (await askConfirmation(RESTART_CONFIRMATION)) restartApp();
  }

  if (!hasNewRelease) return null;
  return (
    <SafeAreaView
      edges={['left', 'right', 'bottom']}
      style={{ backgroundColor: colors.accentTint }}
    >
      <Notice
        tone="accent"
        message="A new version is ready."
        action={{ label: 'Update', onPress: confirmRestart }}
      />
    </SafeAreaView>
  );
}
