import { useLocalSearchParams } from 'expo-router';

import { useDeviceTime } from '@/data/device-time';
import { useApiQuery } from '@/data/use-api-query';
import { Notice } from '@/ui/notice';
import { PagedSection } from '@/ui/paged-section';
import { Screen } from '@/ui/screen/screen';
import { QueryBody } from '@/ui/screen/scroll-body';
import { type ManagedOffer, offerEndpoints } from '@scheduling/domain/api/offers';
import { isExchange } from '@scheduling/domain/offers/offer-kinds';
import { hasEnded } from '@scheduling/domain/shifts/period';

import { useSiteZone } from '../../company/use-company';
import { offerKindBadges, OfferSummary } from '../offer-summary';

import { AnswerRow } from './answer-row';
import { describeProgress } from './managed-offers';
import { OfferActions } from './offer-actions';

const ANSWER_POLL_INTERVAL_MS = 2_000;

const stateLabels: Record<ManagedOffer['state'], string> = {
  open: 'Open',
  awaiting_approval: 'Waiting for you',
  filled: 'Covered',
  declined: 'Declined',
  withdrawn: 'Ended',
  lapsed: 'Lapsed',
};

export function ManagedOfferScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(
    offerEndpoints.getManagedOffer,
    { id },
    { refetchInterval: ANSWER_POLL_INTERVAL_MS },
  );
  return (
    <Screen title={offerKindBadges[query.data?.kind ?? 'vacancy'].label}>
      <QueryBody query={query}>{(offer) => <OfferDetails offer={offer} />}</QueryBody>
    </Screen>
  );
}

function OfferDetails({ offer }: { offer: ManagedOffer }) {
  const siteZone = useSiteZone(offer.site);
  const { now } = useDeviceTime();
  const isOver = offer.state === 'withdrawn' || hasEnded(offer, now);
  return (
    <>
      <Notice
        tone={offer.state === 'filled' ? 'positive' : 'accent'}
        message={`${stateLabels[offer.state]}. ${describeProgress(offer)}.`}
      />
      <OfferSummary offer={offer} {...siteZone} />
      {!isExchange(offer) && (
        <PagedSection
          title="Answers"
          query={{ data: offer.answers }}
          emptyText="None yet."
          renderItem={(answer) => <AnswerRow reply={answer} isOver={isOver} />}
        />
      )}
      <OfferActions offer={offer} isOver={isOver} />
    </>
  );
}
