import type { OwnOffer } from '@scheduling/domain/api/offers';
import { isExchange } from '@scheduling/domain/offers/offer-kinds';

function describeOpenOffer({
  kind,
  userName,
  colleagueName,
  isMadeByCaller,
  answer,
}: OwnOffer): string {
  if (isMadeByCaller)
    return `Waiting for ${colleagueName ?? 'your colleague'}. The shift is still yours.`;
  if (answer === 'declined') return 'You declined. You can still change your mind.';
  const questionByKind = {
    vacancy: 'The first to claim it gets it.',
    call_out: 'Can you come now?',
    handover: `${userName} asks you to take this shift.`,
    swap: `${userName} asks to swap this for one of yours.`,
  };
  return questionByKind[kind];
}

function describeFilledOffer(offer: OwnOffer): string {
  if (isExchange(offer)) return 'Approved.';
  if (offer.shiftId) return 'The shift is yours, and confirmed.';
  if (offer.answer === 'accepted') return 'This shift is no longer yours.';
  return offer.kind === 'call_out'
    ? 'Enough people are coming. You are not needed.'
    : 'Taken by somebody else.';
}

/** The status text of an offer for the signed-in guard. */
export function describeOwnOffer(offer: OwnOffer): string {
  switch (offer.state) {
    case 'open':
      // A call-out stays open for others after this guard has accepted.
      return offer.answer === 'accepted' ? describeFilledOffer(offer) : describeOpenOffer(offer);
    case 'filled':
      return describeFilledOffer(offer);
    case 'awaiting_approval':
      return 'Waiting for a manager. Until then, nothing changes.';
    case 'declined':
      return 'Declined. Nothing changes.';
    case 'withdrawn':
      return offer.kind === 'call_out' ? 'This call-out has ended.' : 'Withdrawn. Nothing changes.';
    case 'lapsed':
      return 'This is no longer open.';
  }
}
