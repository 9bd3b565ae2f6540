import AsyncStorage from '@react-native-async-storage/async-storage';

import { useConnectionStore } from '@/data/connection-store';
import { useOfflineCache } from '@/data/offline-cache';
import { createServices } from '@/data/services';
import { useSessionStore } from '@/data/session-store';

beforeEach(() => AsyncStorage.clear());

/** The services of a newly started app process: memory is empty, and storage is as it was left. */
export async function startServices(device) {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  // Resetting a persisted store also overwrites its stored value.
  for (const store of [useSessionStore, useOfflineCache, useConnectionStore])
    await store.setState(store.getInitialState());
  await AsyncStorage.multiSet(storedEntries);

  const services = createServices(device.ports);
  // Garbage collection timers would keep Jest from exiting.
  const defaults = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...defaults.queries, gcTime: Infinity },
    mutations: { ...defaults.mutations, gcTime: Infinity },
  });
  return services;
}

/** Leaves `user` signed in on `device`, without the sign-in steps. */
export async function startSignedInServices(device, user) {
  const services = await startServices(device);
  await services.session.start(user.session);
  return services;
}
