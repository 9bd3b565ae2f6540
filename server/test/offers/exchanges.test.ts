import { expect, it } from 'vitest';

import { buildPeriod } from '../../../domain/test/support/periods';
import { runErase } from '../../src/admin/account-commands';
import { acceptOffer, addExchange, getOwnOfferState, THURSDAY_PERIOD } from '../support/offers';
import { MAY_INSTANTS } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

async function createExchange(kind = 'handover') {
  const company = await createTestCompany(server);
  const shift = await company.addShift();
  return { ...company, shift, ...(await addExchange(company, shift, kind)) };
}

async function createSwap(returnPeriod = THURSDAY_PERIOD) {
  const swap = await createExchange('swap');
  const depot = await swap.addSite({ name: 'Depot' });
  const returnShift = await swap.addShift({
    userId: swap.colleague.id,
    siteId: depot.id,
    notes: 'Alarm code',
    ...returnPeriod,
  });
  return { ...swap, returnShift };
}

const acceptSwap = ({ colleague, offer, returnShift }) =>
  acceptOffer(colleague, offer, { returnShiftId: returnShift.id });

const decideExchange = ({ manager, offer }, isApproved = true) =>
  manager.request('decideExchange', { id: offer.id, isApproved });

const grantDayOff = ({ manager }, { id }, date: string) =>
  manager.call('grantTimeOff', { id, fromDate: date, untilDate: date });

/** In the order of the shifts' starts. */
async function listAssigneeIds({ manager }) {
  return (await manager.call('listManagedShifts', MAY_INSTANTS)).map(({ userId }) => userId);
}

it('lists only the names of eligible colleagues', async () => {
  const handover = await createExchange();
  await grantDayOff(handover, await handover.addUser({ fullName: 'Lena Vogt' }), '2027-05-15');

  expect(await handover.guard.call('listEligibleColleagues', { id: handover.shift.id })).toEqual([
    { id: handover.colleague.id, fullName: 'Jonas Brandt' },
  ]);
});

it('refuses an ineligible colleague without the cause', async () => {
  const company = await createTestCompany(server);
  const { id } = await company.addShift();
  const colleague = await company.addUser();
  await grantDayOff(company, colleague, '2027-05-15');

  const { body } = await company.guard.request('proposeExchange', {
    id,
    kind: 'handover',
    userId: colleague.id,
  });

  expect(body.code).toBe('nobody_eligible');
});

it('allows one pending exchange per shift', async () => {
  const handover = await createExchange();

  await expect(addExchange(handover, handover.shift)).rejects.toThrow('exchange_pending');
});

it("refuses approval before the colleague's acceptance", async () => {
  expect((await decideExchange(await createExchange())).status).toBe(409);
});

it('hands a shift over only on approval', async () => {
  const handover = await createExchange();
  const { guard, colleague, offer, shift } = handover;
  await acceptOffer(colleague, offer);
  expect(await listAssigneeIds(handover)).toEqual([guard.id]);

  await decideExchange(handover);

  expect((await colleague.call('getOwnShift', { id: shift.id })).state).toBe('confirmed');
});

it.each([
  [
    'the colleague declines',
    'declined',
    ({ colleague, offer }) => colleague.call('answerOffer', { id: offer.id, answer: 'declined' }),
  ],
  [
    'the guard withdraws',
    'withdrawn',
    ({ guard, offer }) => guard.call('withdrawOffer', { id: offer.id }),
  ],
  [
    'the shift moves',
    'lapsed',
    ({ manager, shift }) => manager.call('updateShift', { id: shift.id, ...THURSDAY_PERIOD }),
  ],
  [
    'the shift is cancelled',
    'lapsed',
    ({ manager, shift }) => manager.call('cancelShift', { id: shift.id }),
  ],
  [
    'the shift is reassigned',
    'lapsed',
    ({ manager, shift, colleague }) =>
      manager.call('updateShift', { id: shift.id, userId: colleague.id }),
  ],
  [
    'the notes change',
    'open',
    ({ manager, shift }) => manager.call('updateShift', { id: shift.id, notes: 'Keys at gate 2' }),
  ],
  ['the shift starts', 'lapsed', ({ shift }) => server.clock.set(shift.startAt)],
  [
    'the guard confirms the shift',
    'open',
    ({ guard, shift }) => guard.call('confirmShift', { id: shift.id }),
  ],
])('after %s, a hand-over is %s', async (_event, expectedState, applyEvent) => {
  const handover = await createExchange();

  await applyEvent(handover);

  expect(await getOwnOfferState(handover.guard, handover.offer)).toBe(expectedState);
});

it.each([
  ['separate', THURSDAY_PERIOD],
  ['overlapping', buildPeriod('2027-05-15', '22:00', '06:00')],
])('swaps %s shifts', async (_label, returnPeriod) => {
  const swap = await createSwap(returnPeriod);
  await acceptSwap(swap);

  expect((await decideExchange(swap)).body).toMatchObject({ isSaved: true });
  expect(await listAssigneeIds(swap)).toEqual([swap.colleague.id, swap.guard.id]);
});

it('confirms only the shift whose new guard has agreed to it', async () => {
  const swap = await createSwap();
  await acceptSwap(swap);

  await decideExchange(swap);

  expect(await swap.manager.call('listManagedShifts', MAY_INSTANTS)).toMatchObject([
    { id: swap.shift.id, state: 'confirmed' },
    { id: swap.returnShift.id, state: 'assigned' },
  ]);
});

it('approves a swap after a change of notes', async () => {
  const swap = await createSwap();
  await acceptSwap(swap);
  await swap.manager.call('updateShift', { id: swap.returnShift.id, notes: 'Keys at gate 2' });

  expect((await decideExchange(swap)).body).toMatchObject({ isSaved: true });
});

it('refuses approval after the return shift has moved to another site', async () => {
  const swap = await createSwap();
  await acceptSwap(swap);
  await swap.manager.call('updateShift', { id: swap.returnShift.id, siteId: swap.site.id });

  expect((await decideExchange(swap)).body.code).toBe('offer_closed');
});

// A swap could work, but telling the two apart would reveal that the colleague has a shift then.
it.each(['handover', 'swap'])('refuses a %s with a colleague who is busy then', async (kind) => {
  const { guard, addUser, addShift } = await createTestCompany(server);
  const { id: userId } = await addUser();
  const { id } = await addShift();
  await addShift({ userId, ...buildPeriod('2027-05-15', '14:00', '22:00') });

  expect((await guard.request('proposeExchange', { id, kind, userId })).status).toBe(409);
});

it('saves neither half when one is blocked at approval', async () => {
  const swap = await createSwap();
  await acceptSwap(swap);
  await grantDayOff(swap, swap.guard, '2027-05-20');

  expect((await decideExchange(swap)).body.code).toBe('time_off');
  expect(await listAssigneeIds(swap)).toEqual([swap.guard.id, swap.colleague.id]);
});

it('saves neither half when the manager declines', async () => {
  const swap = await createSwap();
  await acceptSwap(swap);

  await decideExchange(swap, false);

  expect(await getOwnOfferState(swap.guard, swap.offer)).toBe('declined');
  expect(await listAssigneeIds(swap)).toEqual([swap.guard.id, swap.colleague.id]);
});

it('does not tell the colleague why the guard cannot take the return shift', async () => {
  const swap = await createSwap();
  await grantDayOff(swap, swap.guard, '2027-05-20');

  expect((await acceptSwap(swap)).body).toEqual({
    code: 'exchange_not_possible',
    message: 'That does not work with the current plan.',
  });
});

it("refuses somebody else's shift in return", async () => {
  const swap = await createExchange('swap');
  const returnShift = await swap.addShift({
    userId: (await swap.addUser()).id,
    ...THURSDAY_PERIOD,
  });

  expect((await acceptSwap({ ...swap, returnShift })).status).toBe(404);
});

it('shows the return shift without access to its record, site or guard', async () => {
  const swap = await createSwap();
  await acceptSwap(swap);

  const offer = await swap.guard.call('getOwnOffer', { id: swap.offer.id });

  expect(offer).toMatchObject({
    colleagueName: 'Jonas Brandt',
    returnShift: { siteName: 'Depot' },
  });
  expect(JSON.stringify(offer)).not.toContain('Alarm code');
  for (const table of ['shifts', 'sites', 'users'])
    expect(await server.queryAs(swap.guard, `select from ${table}`)).toHaveLength(1);
});

it.each(['guard', 'colleague'])(
  'leaves no name and nothing to approve after erasing the %s',
  async (party) => {
    const handover = await createExchange();
    await acceptOffer(handover.colleague, handover.offer);
    const { email, fullName } = handover[party];
    const now = server.clock.now();

    await server.database.runAsSystem(now, (db) => runErase({ db, now }, { email }));

    expect(await handover.manager.call('listManagedOffers')).toEqual([]);
    for (const table of ['offers', 'offer_recipients', 'notifications']) {
      const rows = await server.queryAsSystem(
        `select * from ${table} where user_id in (select id from users where company_id = $1)`,
        [handover.companyId],
      );
      expect(JSON.stringify(rows)).not.toContain(fullName);
    }
  },
);

it('fills a page of colleagues from beyond a run of ineligible ones', async () => {
  const company = await createTestCompany(server);
  const { id } = await company.addShift();
  for (const fullName of ['Ada', 'Ben', 'Cem', 'Dana'])
    await grantDayOff(company, await company.addUser({ fullName }), '2027-05-15');
  await company.addUser({ fullName: 'Zoe' });

  const colleagues = await company.guard.call('listEligibleColleagues', { id, limit: 1 });

  expect(colleagues).toMatchObject([{ fullName: 'Zoe' }]);
});
