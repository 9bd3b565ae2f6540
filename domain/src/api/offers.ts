import { defineEndpoints } from './endpoint';
import { limits } from './limits';
import { pagingFields } from './paging';
import { boolean, instant, integer, text, timeZone, uuid } from './primitives';
import { periodFields } from './ranges';
import { finding } from './roster';
import { type Infer, list, nullable, object, oneOf, optional, optionalFields } from './shape';
import { shift } from './shifts';
import { personalFields } from './users';

const shownShiftFields = { siteName: text(), siteAddress: text(), ...periodFields };

const returnShift = object({ id: uuid, siteId: uuid, ...shownShiftFields });
export type ReturnShift = Infer<typeof returnShift>;

const offerState = oneOf('open', 'awaiting_approval', 'filled', 'declined', 'withdrawn', 'lapsed');
export type OfferState = Infer<typeof offerState>;

const offerFields = {
  id: uuid,
  kind: oneOf('vacancy', 'call_out', 'handover', 'swap'),
  state: offerState,
  /** Who made it. */
  userName: text(),
  ...shownShiftFields,
  headcount: integer(1),
  note: text({ allowEmpty: true }),
  vacancyId: nullable(uuid),
  /** The colleague who is asked, in a hand-over or swap. */
  colleagueName: nullable(text()),
  returnShift: nullable(returnShift),
};

const answer = oneOf('accepted', 'declined');
const minutesToArrival = integer(0, 600);

const ownOffer = object({
  ...offerFields,
  isMadeByCaller: boolean,
  answer: nullable(answer),
  /** The caller's own shift: the one that they offer, or the one that they got. */
  shiftId: nullable(uuid),
});
export type OwnOffer = Infer<typeof ownOffer>;

const managedOffer = object({
  ...offerFields,
  site: object({ id: uuid, timeZone: nullable(timeZone) }),
  recipientCount: integer(),
  answers: list(
    object({
      id: uuid,
      userName: text(),
      phone: personalFields.phone,
      answer,
      answeredAt: instant,
      minutesToArrival: nullable(minutesToArrival),
      shiftId: nullable(uuid),
      /** The rest and hours limits that the shift broke when it was saved. */
      warnings: list(text()),
    }),
  ),
});
export type ManagedOffer = Infer<typeof managedOffer>;

export const offerEndpoints = defineEndpoints({
  offerVacancy: {
    method: 'POST',
    path: '/vacancies/{id}/offer',
    access: 'manager',
    summary: 'Offer a vacancy to those of `userIds` who are eligible, by default to all who are.',
    input: object({ userIds: optional(list(uuid, limits.idsPerRequest)) }),
    output: managedOffer,
  },
  claimVacancy: {
    method: 'POST',
    path: '/vacancies/{id}/claim',
    access: 'employee',
    summary:
      'Claim an offered vacancy. The first claim gets a confirmed shift, and the others a 409.',
    output: shift,
  },
  startCallOut: {
    method: 'POST',
    path: '/call-outs',
    access: 'manager',
    summary: 'Call everybody who is Ready for Duty, qualified and free to a site, from now.',
    input: object({
      siteId: uuid,
      headcount: integer(1, limits.headcount),
      endAt: instant,
      note: optional(offerFields.note),
    }),
    output: managedOffer,
  },
  endCallOut: {
    method: 'POST',
    path: '/call-outs/{id}/end',
    access: 'manager',
    summary: "End a call-out and its responders' shifts now.",
    output: managedOffer,
  },
  listEligibleColleagues: {
    method: 'GET',
    path: '/shifts/{id}/colleagues',
    access: 'employee',
    summary: "List the names of the colleagues who could take one of the caller's shifts.",
    input: object({ search: optional(text({ allowEmpty: true })), ...pagingFields }),
    output: list(object({ id: uuid, fullName: text() })),
    isPaged: true,
  },
  proposeExchange: {
    method: 'POST',
    path: '/shifts/{id}/exchange',
    access: 'employee',
    summary: 'Ask a colleague to take a shift, or to swap it for one of theirs.',
    input: object({ kind: oneOf('handover', 'swap'), userId: uuid }),
    output: ownOffer,
  },
  decideExchange: {
    method: 'POST',
    path: '/offers/{id}/decision',
    access: 'manager',
    summary: 'Approve or decline a hand-over or swap that the colleague has accepted.',
    input: object({ isApproved: boolean, stopOnWarnings: optional(boolean) }),
    output: object({ isSaved: boolean, warnings: list(finding) }),
  },
  listOwnOffers: {
    method: 'GET',
    path: '/offers',
    access: 'employee',
    summary: 'List the offers to and from the caller whose shift has not ended.',
    output: list(ownOffer),
  },
  getOwnOffer: {
    method: 'GET',
    path: '/offers/{id}',
    access: 'employee',
    summary: 'Get an offer to or from the caller.',
    output: ownOffer,
  },
  answerOffer: {
    method: 'POST',
    path: '/offers/{id}/answer',
    access: 'employee',
    summary: 'Accept or decline. A call-out needs `minutesToArrival`, and a swap `returnShiftId`.',
    input: object({ answer, ...optionalFields({ minutesToArrival, returnShiftId: uuid }) }),
    output: ownOffer,
  },
  withdrawOffer: {
    method: 'POST',
    path: '/offers/{id}/withdraw',
    access: 'member',
    summary: 'Withdraw an offer, as a manager or as the guard who made it.',
  },
  listManagedOffers: {
    method: 'GET',
    path: '/admin/offers',
    access: 'manager',
    summary: 'List the offers that are still undecided, and the call-outs that are running.',
    output: list(managedOffer),
  },
  getManagedOffer: {
    method: 'GET',
    path: '/admin/offers/{id}',
    access: 'manager',
    summary: 'Get an offer with the answers so far.',
    output: managedOffer,
  },
});
