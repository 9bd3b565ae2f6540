import { router, useLocalSearchParams } from 'expo-router';

import { useDeviceTime } from '@/data/device-time';
import { useApiQuery } from '@/data/use-api-query';
import { ActionButton } from '@/ui/action-button';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen/screen';
import { QueryBody } from '@/ui/screen/scroll-body';
import { offerEndpoints, type OwnOffer } from '@scheduling/domain/api/offers';
import { isUndecided } from '@scheduling/domain/offers/offer-kinds';

import { useOwnShift } from '../../shifts/employee/shift-queries';
import { DirectionsButton } from '../../sites/directions-button';
import { offerKindBadges, OfferSummary } from '../offer-summary';

import { describeOwnOffer } from './describe-own-offer';
import { OfferAnswers } from './offer-answers';

const REFETCH_INTERVAL_MS = 10_000;

export function OfferScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(
    offerEndpoints.getOwnOffer,
    { id },
    { refetchInterval: REFETCH_INTERVAL_MS },
  );
  return (
    <Screen title={offerKindBadges[query.data?.kind ?? 'vacancy'].label}>
      <QueryBody query={query}>{(offer) => <OfferDetails offer={offer} />}</QueryBody>
    </Screen>
  );
}

function OfferDetails({ offer }: { offer: OwnOffer }) {
  const { id, state, shiftId, isMadeByCaller } = offer;
  const { zone } = useDeviceTime();
  const hasReceivedShift = shiftId !== null && (!isMadeByCaller || state === 'filled');
  const canAnswer = state === 'open' && !isMadeByCaller && offer.answer !== 'accepted';

  return (
    <>
      <Notice tone={hasReceivedShift ? 'positive' : 'accent'} message={describeOwnOffer(offer)} />
      <OfferSummary offer={offer} zone={zone} />
      {hasReceivedShift && offer.kind === 'call_out' && <ShiftDirections shiftId={shiftId} />}
      {hasReceivedShift && (
        <Button
          label="Open the shift"
          variant="primary"
          onPress={() => router.replace(`/shift/${shiftId}`)}
        />
      )}
      {canAnswer && <OfferAnswers offer={offer} />}
      {isMadeByCaller && isUndecided(offer) && (
        <ActionButton
          label="Withdraw request"
          endpoint={offerEndpoints.withdrawOffer}
          input={{ id }}
        />
      )}
    </>
  );
}

function ShiftDirections({ shiftId }: { shiftId: string }) {
  const { data: shift } = useOwnShift(shiftId);
  return shift && <DirectionsButton site={shift.site} />;
}
