import { useLocalSearchParams } from 'expo-router';

import { useApiQuery } from '@/data/use-api-query';
import { peopleEndpoints } from '@scheduling/domain/api/people';
import { siteEndpoints } from '@scheduling/domain/api/sites';

/** Loads the person and the site that a form's route names, for its default values. */
export function usePreselection() {
  const { userId = '', siteId = '' } = useLocalSearchParams<{ userId?: string; siteId?: string }>();
  const user = useApiQuery(peopleEndpoints.getUser, { id: userId }, { enabled: userId !== '' });
  const site = useApiQuery(siteEndpoints.getSite, { id: siteId }, { enabled: siteId !== '' });
  return { isLoading: user.isLoading || site.isLoading, user: user.data, site: site.data };
}
