import { useApiQuery } from '@/data/use-api-query';
import { userEndpoints } from '@scheduling/domain/api/users';

export function useUserName(id: string): string | undefined {
  return useApiQuery(userEndpoints.getUser, { id }).data?.fullName;
}
