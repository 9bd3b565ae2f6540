import { documentEndpoints } from '@scheduling/domain/api/documents';
import { useApiQuery } from '@/data/use-api-query';

export function useOwnDocuments() {
  return useApiQuery(documentEndpoints.listOwnDocuments, {});
}
