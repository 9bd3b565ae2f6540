import { QueryClientProvider } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';

import { enqueueCrash } from './data/crash-store';
import { createServices, ServicesContext } from './data/services';
import type { Ports } from './ports';

/** Every entry point calls this with its own ports. */
export function startApp(ports: Ports): void {
  ports.onUncaughtError(enqueueCrash);
  const services = createServices(ports);
  const routes = require.context('./app');
  void SplashScreen.preventAutoHideAsync();

  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <ExpoRoot context={routes} />
        </QueryClientProvider>
      </ServicesContext>
    );
  });
}
