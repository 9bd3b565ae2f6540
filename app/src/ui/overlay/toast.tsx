import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';

import { useAnnouncement } from '../use-announcement';

const TOAST_DURATION_MS = 5_000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 140;

const useToastStore = create(() => ({ message: '', sequence: 0 }));

export function showToast(message: string): void {
  useToastStore.setState(({ sequence }) => ({ message, sequence: sequence + 1 }));
}

export function hideToast(): void {
  useToastStore.setState({ message: '' });
}

export function ToastHost() {
  const { message, sequence } = useToastStore();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Snackbar
      key={sequence}
      visible
      duration={TOAST_DURATION_MS}
      onDismiss={hideToast}
      wrapperStyle={styles.wrapper}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET, maxWidth: 440, alignSelf: 'center', pointerEvents: 'none' },
});
