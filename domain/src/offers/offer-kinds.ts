import type { OwnOffer } from '../api/offers';

/** An exchange is between two guards, and needs a manager's approval. */
export function isExchange({ kind }: Pick<OwnOffer, 'kind'>): boolean {
  return kind === 'handover' || kind === 'swap';
}

export function isUndecided({ state }: Pick<OwnOffer, 'state'>): boolean {
  return state === 'open' || state === 'awaiting_approval';
}
