import { useApiQuery } from '@/data/use-api-query';
import { profileEndpoints } from '@scheduling/domain/api/profile';

export function useProfile() {
  return useApiQuery(profileEndpoints.getProfile, {});
}
