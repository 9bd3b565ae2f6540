import { useDeviceTime } from '@/data/device-time';
import { useApiQuery } from '@/data/use-api-query';
import { Badge } from '@/ui/badge';
import { RowGroup, Section } from '@/ui/card';
import { Row } from '@/ui/layout';
import { LinkRow } from '@/ui/navigation/link-row';
import { Text } from '@/ui/text';
import { offerEndpoints, type OwnOffer } from '@scheduling/domain/api/offers';
import { isExchange, isUndecided } from '@scheduling/domain/offers/offer-kinds';
import { getCalendarDate } from '@scheduling/domain/time/calendar';

import { DateBlock } from '../../shifts/date-block';
import { TimeRange } from '../../shifts/time-range';
import { offerKindBadges } from '../offer-summary';

import { describeOwnOffer } from './describe-own-offer';

/** The offers that await the guard's answer, and their undecided exchanges. */
export function usePendingOffers(): OwnOffer[] {
  const { data: offers = [] } = useApiQuery(offerEndpoints.listOwnOffers, {});
  return offers.filter(
    (offer) => isUndecided(offer) && (offer.answer === null || isExchange(offer)),
  );
}

export function OwnOfferRow({ offer }: { offer: OwnOffer }) {
  const { zone } = useDeviceTime();
  return (
    <LinkRow
      href={`/offer/${offer.id}`}
      leading={<DateBlock date={getCalendarDate(offer.startAt, zone)} />}
      title={<TimeRange shift={offer} zone={zone} />}
    >
      <Row justify="space-between" wrap gap="xs">
        <Text variant="small" color="muted">
          {offer.siteName}
        </Text>
        <Badge {...offerKindBadges[offer.kind]} />
      </Row>
      <Text variant="small">{describeOwnOffer(offer)}</Text>
    </LinkRow>
  );
}

export function OfferSection({ title, offers }: { title: string; offers: OwnOffer[] }) {
  if (offers.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {offers.map((offer) => (
          <OwnOfferRow key={offer.id} offer={offer} />
        ))}
      </RowGroup>
    </Section>
  );
}
