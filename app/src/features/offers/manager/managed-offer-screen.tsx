import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { useDeviceTime } from '@/data/device-time';
import { useApiMutation } from '@/data/use-api-mutation';
import { useApiQuery } from '@/data/use-api-query';
import { ActionButton, showErrorToast } from '@/ui/action-button';
import { OnlineButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { PagedSection } from '@/ui/paged-section';
import { Screen } from '@/ui/screen/screen';
import { QueryBody } from '@/ui/screen/scroll-body';
import { type ManagedOffer, offerEndpoints } from '@scheduling/domain/api/offers';
import { isExchange } from '@scheduling/domain/offers/offer-kinds';
import { hasEnded } from '@scheduling/domain/shifts/period';

import { saveUnlessWarned } from '../../roster/save-unless-warned';
import { offerKindBadges, OfferSummary } from '../offer-summary';

import { AnswerRow } from './answer-row';
import { describeProgress } from './managed-offers';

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
      <QueryBody query={query}>
        {(offer) => (
          <>
            <Notice
              tone={offer.state === 'filled' ? 'positive' : 'accent'}
              message={`${stateLabels[offer.state]}. ${describeProgress(offer)}.`}
            />
            <OfferSummary offer={offer} />
            {!isExchange(offer) && (
              <PagedSection
                title="Answers"
                query={{ data: offer.answers }}
                emptyText="None yet."
                renderItem={(answer) => <AnswerRow reply={answer} />}
              />
            )}
            <OfferActions offer={offer} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}

function OfferActions({ offer }: { offer: ManagedOffer }) {
  const { id, kind, state } = offer;
  const { now } = useDeviceTime();
  if (state === 'awaiting_approval') return <ExchangeDecision id={id} />;
  if (kind === 'call_out' && state !== 'withdrawn' && !hasEnded(offer, now)) {
    const confirmation = {
      title: 'End this call-out?',
      message: "The responders' shifts end now, and they are told.",
    };
    return (
      <ActionButton
        label="End call-out now"
        variant="danger"
        endpoint={offerEndpoints.endCallOut}
        input={{ id }}
        confirmation={confirmation}
      />
    );
  }
  if (state !== 'open') return null;
  const confirmation = { title: 'Withdraw this offer?', message: 'Nobody can accept it any more.' };
  return (
    <ActionButton
      label="Withdraw offer"
      variant="danger"
      endpoint={offerEndpoints.withdrawOffer}
      input={{ id }}
      confirmation={confirmation}
    />
  );
}

function ExchangeDecision({ id }: { id: string }) {
  const decide = useApiMutation(offerEndpoints.decideExchange);
  const approve = useMutation({
    mutationFn: () =>
      saveUnlessWarned((stopOnWarnings) =>
        decide.mutateAsync({ id, isApproved: true, stopOnWarnings }),
      ),
    onError: showErrorToast,
  });
  return (
    <Row wrap>
      <ActionButton
        label="Decline"
        variant="danger"
        fill
        endpoint={offerEndpoints.decideExchange}
        input={{ id, isApproved: false }}
        confirmation={{
          title: 'Decline this request?',
          message: 'Both guards are told, and keep their shifts.',
        }}
      />
      <OnlineButton
        label="Approve"
        variant="primary"
        fill
        isPending={approve.isPending}
        onPress={() => approve.mutate()}
      />
    </Row>
  );
}
