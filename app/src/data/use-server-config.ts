import { systemEndpoints } from '@scheduling/domain/api/system';

import { useApiQuery } from './use-api-query';

export function useServerConfig() {
  return useApiQuery(systemEndpoints.getConfig, {}, { refetchInterval: false }).data;
}
