import { useApiQuery } from '@/data/use-api-query';
import { Badge } from '@/ui/badge';
import { LinkRow } from '@/ui/navigation/link-row';
import { PagedSection } from '@/ui/paged-section';
import { type ManagedOffer, offerEndpoints } from '@scheduling/domain/api/offers';
import { isExchange } from '@scheduling/domain/offers/offer-kinds';
import { describeDatedShift } from '@scheduling/domain/shifts/messages';
import { formatCount } from '@scheduling/domain/text/format-count';

import { useCompanyZone } from '../../company/use-company';
import { offerKindBadges } from '../offer-summary';

export function useManagedOffers() {
  const { data: offers = [] } = useApiQuery(offerEndpoints.listManagedOffers, {});
  return {
    awaitingApproval: offers.filter(({ state }) => state === 'awaiting_approval'),
    underWay: offers.filter((offer) => !isExchange(offer)),
  };
}

export function describeProgress({
  kind,
  userName,
  colleagueName,
  answers,
  headcount,
  recipientCount,
}: ManagedOffer): string {
  const takers = answers.filter(({ shiftId }) => shiftId !== null);
  if (isExchange({ kind }))
    return `${userName} ${kind === 'swap' ? 'swaps with' : 'hands over to'} ${colleagueName ?? 'a colleague'}`;
  if (kind === 'call_out')
    return `${takers.length} of ${headcount} coming, ${recipientCount} called`;
  return takers[0]
    ? `Taken by ${takers[0].userName}`
    : `Offered to ${formatCount(recipientCount, 'guard')}`;
}

export function ManagedOfferSection({ title, offers }: { title: string; offers: ManagedOffer[] }) {
  const companyZone = useCompanyZone();
  return (
    <PagedSection
      title={title}
      query={{ data: offers }}
      renderItem={(offer) => (
        <LinkRow
          href={`/manage/offer/${offer.id}`}
          title={describeProgress(offer)}
          subtitle={describeDatedShift(offer, offer.siteName, offer.site.timeZone ?? companyZone)}
          trailing={<Badge {...offerKindBadges[offer.kind]} />}
        />
      )}
    />
  );
}
