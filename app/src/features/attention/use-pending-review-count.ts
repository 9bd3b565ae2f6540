import { useApiQuery } from '@/data/use-api-query';
import { attentionEndpoints } from '@scheduling/domain/api/attention';

import { useManagedOffers } from '../offers/manager/managed-offers';

export function usePendingReviewCount(): number {
  const { data: counts = {} } = useApiQuery(attentionEndpoints.countPendingReviews, {});
  const { awaitingApproval } = useManagedOffers();
  return Object.values<number>(counts).reduce(
    (total, count) => total + count,
    awaitingApproval.length,
  );
}
