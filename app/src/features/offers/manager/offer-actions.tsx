import { useMutation } from '@tanstack/react-query';

import { useApiMutation } from '@/data/use-api-mutation';
import { ActionButton, showErrorToast } from '@/ui/action-button';
import { OnlineButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { LinkButton } from '@/ui/navigation/link-button';
import { type ManagedOffer, offerEndpoints } from '@scheduling/domain/api/offers';

import { saveUnlessWarned } from '../../roster/save-unless-warned';

export function OfferActions({ offer, isOver }: { offer: ManagedOffer; isOver: boolean }) {
  const { id, kind, state, site, startAt, endAt } = offer;
  if (state === 'awaiting_approval') return <ExchangeDecision id={id} />;
  if (kind === 'call_out' && !isOver) {
    return (
      <ActionButton
        label="End call-out now"
        variant="danger"
        endpoint={offerEndpoints.endCallOut}
        input={{ id }}
        confirmation={{
          title: 'End this call-out?',
          message: "The responders' shifts end now, and they are told.",
        }}
      />
    );
  }
  if (state !== 'open') return null;
  return (
    <>
      {kind === 'vacancy' && (
        <LinkButton
          label="Find somebody else"
          // The list, because a vacancy's id changes when an equal one is filled.
          href={{
            pathname: '/manage/vacancies',
            params: { siteId: site.id, from: startAt, to: endAt },
          }}
        />
      )}
      <ActionButton
        label="Withdraw offer"
        variant="danger"
        endpoint={offerEndpoints.withdrawOffer}
        input={{ id }}
        confirmation={{ title: 'Withdraw this offer?', message: 'Nobody can accept it any more.' }}
      />
    </>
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
