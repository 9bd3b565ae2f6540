import { useLocalSearchParams } from 'expo-router';

import { useApiQuery } from '@/data/use-api-query';
import { siteEndpoints } from '@scheduling/domain/api/sites';
import { userEndpoints } from '@scheduling/domain/api/users';

/** Loads the person and the site that a form's route names, for its default values. */
export function usePreselection() {
  const { userId = '', siteId = '' } = useLocalSearchParams<{ userId?: string; siteId?: string }>();
  const user = useApiQuery(userEndpoints.getUser, { id: userId }, { enabled: userId !== '' });
  const site = useApiQuery(siteEndpoints.getSite, { id: siteId }, { enabled: siteId !== '' });
  return { isLoading: user.isLoading || site.isLoading, user: user.data, site: site.data };
}
