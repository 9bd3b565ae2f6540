import { type ComponentType, lazy, Suspense, useState } from 'react';

import { Spinner } from '@/ui/screen/query-status';

import type * as ManagerScreens from './manager-screens';

let loadedScreens: typeof ManagerScreens | undefined;

/** Returns a route component that fetches the manager's bundle on first use. */
export function loadManagerScreen(name: keyof typeof ManagerScreens): ComponentType {
  const LazyScreen = lazy(async () => {
    loadedScreens = await import('./manager-screens');
    return { default: loadedScreens[name] };
  });

  return function ManagerScreen() {
    // `lazy` suspends on its first render even when the bundle has arrived, which costs 300 ms.
    const [Screen] = useState<ComponentType>(() => loadedScreens?.[name] ?? LazyScreen);
    return (
      <Suspense fallback={<Spinner />}>
        <Screen />
      </Suspense>
    );
  };
}
