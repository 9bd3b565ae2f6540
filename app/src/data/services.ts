import { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Ports } from '../ports';

import { type ApiClient, createApiClient } from './api-client';
import { createSessionController, type SessionController } from './session';

export interface Services extends Ports {
  api: ApiClient;
  session: SessionController;
  queryClient: QueryClient;
}

// Keeps an open screen current even when a push is lost.
const REFETCH_INTERVAL_MS = 60_000;

export function createServices(ports: Ports): Services {
  const queryClient = new QueryClient({
    defaultOptions: {
      // `useConnectionMonitor` retries, and a write is never queued for later.
      queries: { networkMode: 'always', retry: false, refetchInterval: REFETCH_INTERVAL_MS },
      mutations: { networkMode: 'always' },
    },
  });
  const session = createSessionController(ports, queryClient);
  return { ...ports, queryClient, session, api: createApiClient(ports, session) };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
