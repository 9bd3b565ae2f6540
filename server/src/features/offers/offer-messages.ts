import type { AddressedNotification } from '@scheduling/domain/api/notifications';
import { groupBy } from '@scheduling/domain/collections/group-by';
import { isExchange } from '@scheduling/domain/offers/offer-kinds';
import { describeDatedShift } from '@scheduling/domain/shifts/messages';

import { anyOf } from '../../db/expressions';
import type { CallerContext } from '../../operation';
import { getCompany } from '../company/company';
import { notifyManagers } from '../notifications/notify-managers';
import { notifyUsers } from '../notifications/notify-users';
import { getSiteZone } from '../sites/read-sites';

import type { StoredOffer } from './stored-offers';

function describeOffer({ returnShift, note, ...offer }: StoredOffer, zone: string): string {
  const inReturn =
    returnShift && `In return: ${describeDatedShift(returnShift, returnShift.siteName, zone)}`;
  return [describeDatedShift(offer, offer.siteName, zone), inReturn, note]
    .filter(Boolean)
    .join('. ');
}

/** A title can name the guard who acts and the guard who proposed an exchange, but no manager. */
function listNamedUserIds({ caller }: CallerContext, offer: StoredOffer): string[] {
  if (caller.role === 'manager') return [];
  return isExchange(offer) ? [caller.userId, offer.userId] : [caller.userId];
}

/** Tells guards about an offer, each in their own time zone. */
export async function notifyGuardsOfOffer(
  context: CallerContext,
  offer: StoredOffer,
  userIds: string[],
  title: string,
): Promise<void> {
  const [company, users] = await Promise.all([
    getCompany(context),
    context.db
      .selectFrom('users')
      .select(['id', 'timeZone'])
      .where('id', '=', anyOf(userIds))
      .execute(),
  ]);
  const messages = [...groupBy(users, ({ timeZone }) => timeZone ?? company.timeZone)].flatMap(
    ([zone, usersInZone]) => {
      const content = {
        title,
        body: describeOffer(offer, zone),
        data: { offerId: offer.id },
        namedUserIds: listNamedUserIds(context, offer),
      };
      return usersInZone.map(({ id }): AddressedNotification => ({ userId: id, ...content }));
    },
  );
  await notifyUsers(context, messages);
}

export async function notifyManagersOfOffer(
  context: CallerContext,
  offer: StoredOffer,
  title: string,
): Promise<void> {
  const body = describeOffer(offer, await getSiteZone(context, offer.siteId));
  await notifyManagers(context, {
    title,
    body,
    data: { offerId: offer.id },
    namedUserIds: listNamedUserIds(context, offer),
  });
}
