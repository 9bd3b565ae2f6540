import { useApiQuery } from '@/data/use-api-query';
import { documentEndpoints } from '@scheduling/domain/api/documents';

export function useOwnDocuments() {
  return useApiQuery(documentEndpoints.listOwnDocuments, {});
}
