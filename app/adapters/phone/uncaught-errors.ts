import type { Ports } from '@/ports';

interface HermesRuntime {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, error: unknown) => void;
  }) => void;
}

declare const HermesInternal: HermesRuntime | null | undefined;

export const onUncaughtError: Ports['onUncaughtError'] = (listener) => {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    // The default handler ends the process, so it has to wait until the error is stored.
    void Promise.allSettled([listener(error)]).then(() => defaultHandler(error, isFatal));
  });

  // Hermes holds one tracker. In development that is React Native's, which feeds LogBox.
  if (__DEV__ || typeof HermesInternal === 'undefined') return;
  HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => void listener(error),
  });
};
