import { attentionEndpoints } from '@scheduling/domain/api/attention';
import { useApiQuery } from '@/data/use-api-query';

export function usePendingReviewCount(): number {
  const { data: counts = {} } = useApiQuery(attentionEndpoints.countPendingReviews, {});
  return Object.values<number>(counts).reduce((total, count) => total + count, 0);
}
