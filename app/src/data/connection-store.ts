import { create } from 'zustand';

/** Online means that the server responds. A network that is up does not prove that. */
export const useConnectionStore = create(() => ({ isOnline: true }));

export function setOnline(isOnline: boolean): void {
  useConnectionStore.setState({ isOnline });
}

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isOnline);
}
