import { describe, expect, it } from 'vitest';

import { runErase } from '../../src/admin/account-commands';
import { registerDevice } from '../support/devices';
import {
  acceptOffer,
  addVacancyOffer,
  getOwnOfferState,
  listPushTitles,
  THURSDAY_PERIOD,
} from '../support/offers';
import { addDraft, addNeed, MAY_INSTANTS, SATURDAY_NEED } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany, signInDirectly } from '../support/test-company';

const server = await setUpServer();

/** A vacancy that is offered to the guard and one colleague. */
async function createOffer() {
  const company = await createTestCompany(server);
  const colleague = await company.addUser();
  return { ...company, colleague, offer: await addVacancyOffer(company) };
}

const grantTimeOff = ({ manager, guard }) =>
  manager.call('grantTimeOff', { id: guard.id, fromDate: '2027-05-20', untilDate: '2027-05-20' });

describe('offerVacancy', () => {
  it('skips a chosen guard who is not eligible', async () => {
    const company = await createTestCompany(server);
    const colleague = await company.addUser();
    await grantTimeOff(company);

    const offer = await addVacancyOffer(company, [company.guard.id, colleague.id]);

    expect(offer.recipientCount).toBe(1);
    expect(await company.guard.call('listOwnOffers')).toEqual([]);
  });

  it('refuses the claim of a guard who was not chosen', async () => {
    const company = await createTestCompany(server);
    const colleague = await company.addUser();

    const { vacancyId } = await addVacancyOffer(company, [company.guard.id]);

    expect((await colleague.request('claimVacancy', { id: vacancyId })).status).toBe(404);
  });

  it('widens an open offer without notifying anybody twice', async () => {
    const company = await createTestCompany(server);
    const devices = [
      await registerDevice(server, company.guard),
      await registerDevice(server, await company.addUser()),
    ];
    const { id, vacancyId } = await addVacancyOffer(company, [company.guard.id]);

    const widenedOffer = await company.manager.call('offerVacancy', { id: vacancyId });

    expect(widenedOffer).toMatchObject({ id, recipientCount: 2 });
    for (const device of devices) expect(await listPushTitles(device)).toEqual(['Shift on offer']);
  });

  it('widens the open offer after one of two equal vacancies was filled', async () => {
    const company = await createTestCompany(server);
    const { manager } = company;
    await company.addUser();
    await addNeed(company, { headcount: 2 });
    const [firstVacancy, secondVacancy] = await manager.call('listVacancies', MAY_INSTANTS);
    const { id } = await manager.call('offerVacancy', { id: firstVacancy.id });
    await company.addShift();

    const offer = await manager.call('offerVacancy', { id: secondVacancy.id });

    expect(offer).toMatchObject({ id, vacancyId: secondVacancy.id });
  });

  it('notifies everybody again when the post was filled and vacated meanwhile', async () => {
    const { manager, colleague, addShift, offer } = await createOffer();
    const device = await registerDevice(server, colleague);
    server.clock.advance(1_000);
    await manager.call('cancelShift', { id: (await addShift(THURSDAY_PERIOD)).id });

    const { id } = await manager.call('offerVacancy', { id: offer.vacancyId });

    expect(await listPushTitles(device)).toEqual(['Shift on offer']);
    expect(await manager.call('listManagedOffers')).toMatchObject([{ id }]);
  });

  it("shows the site's name and address, but not its instructions", async () => {
    const company = await createTestCompany(server);
    const site = await company.addSite({ name: 'Depot', instructions: 'Alarm code' });

    await addVacancyOffer({ ...company, site });

    const offers = await company.guard.call('listOwnOffers');
    expect(offers).toMatchObject([{ siteName: 'Depot', siteAddress: site.address }]);
    expect(JSON.stringify(offers)).not.toContain('Alarm code');
  });

  it('gives no SQL access to the site or the other recipients', async () => {
    const { guard } = await createOffer();

    expect(await server.queryAs(guard, 'select from sites')).toEqual([]);
    expect(await server.queryAs(guard, 'select from offer_recipients')).toHaveLength(1);
  });

  it('refuses a vacancy that has ended', async () => {
    const { manager, offer } = await createOffer();
    server.clock.set(offer.endAt);

    expect((await manager.request('offerVacancy', { id: offer.vacancyId })).body.code).toBe(
      'shift_ended',
    );
  });

  it('notifies the managers once everybody has declined', async () => {
    const { manager, guard, colleague, offer } = await createOffer();
    const device = await registerDevice(server, manager);

    for (const user of [guard, colleague])
      await user.call('answerOffer', { id: offer.id, answer: 'declined' });

    expect(await listPushTitles(device)).toEqual(['Everybody has answered: 1 still needed']);
  });

  it('cannot be withdrawn by a recipient', async () => {
    const { guard, offer } = await createOffer();

    expect((await guard.request('withdrawOffer', { id: offer.id })).status).toBe(404);
  });
});

it.each([
  ['is assigned', 'filled', ({ addShift }) => addShift()],
  ['is partly assigned', 'lapsed', ({ addShift }) => addShift({ endAt: '2027-05-15T22:00+02:00' })],
  ['is deleted', 'lapsed', ({ manager }, id) => manager.call('deleteCoverNeed', { id })],
  [
    'gets other times',
    'lapsed',
    ({ manager }, id) =>
      manager.call('replaceCoverNeed', { id, ...SATURDAY_NEED, endTime: '04:00' }),
  ],
])(
  'after offered recurring cover %s, the offer is %s',
  async (_event, expectedState, applyEvent) => {
    const company = await createTestCompany(server);
    const need = await addNeed(company);
    const [{ id }] = await company.manager.call('listVacancies', MAY_INSTANTS);
    const offer = await company.manager.call('offerVacancy', { id });

    await applyEvent(company, need.id);

    expect(await getOwnOfferState(company.guard, offer)).toBe(expectedState);
  },
);

describe('after the manager who made the offer is erased', () => {
  async function createOfferOfErasedManager() {
    const company = await createOffer();
    await company.addUser({ role: 'manager' });
    const now = server.clock.now();
    await server.database.runAsSystem(now, (db) => runErase({ db, now }, company.manager));
    return company;
  }

  it('it stays open, without their name', async () => {
    const { guard } = await createOfferOfErasedManager();

    expect(await guard.call('listOwnOffers')).toMatchObject([
      { state: 'open', userName: 'Erased person' },
    ]);
  });

  it('its message stays in the inbox', async () => {
    const { guard } = await createOfferOfErasedManager();

    expect(await guard.call('listNotifications')).toMatchObject([{ title: 'Shift on offer' }]);
  });
});

describe('a former manager who made the offer', () => {
  async function createOfferOfFormerManager() {
    const { manager: formerManager, addUser, offer } = await createOffer();
    const manager = await addUser({ role: 'manager' });
    await manager.call('updateUser', { id: formerManager.id, role: 'employee' });
    return { manager, offer, formerManager: await signInDirectly(server, formerManager.id) };
  }

  it('no longer sees it', async () => {
    const { formerManager } = await createOfferOfFormerManager();

    expect(await formerManager.call('listOwnOffers')).toEqual([]);
  });

  it('receives it like any other guard', async () => {
    const { manager, formerManager, offer } = await createOfferOfFormerManager();

    await manager.call('offerVacancy', { id: offer.vacancyId });

    expect(await formerManager.call('listOwnOffers')).toMatchObject([{ isMadeByCaller: false }]);
    expect((await formerManager.request('withdrawOffer', { id: offer.id })).status).toBe(404);
  });
});

describe('claimVacancy', () => {
  it("tells the managers the times in the site's zone", async () => {
    const company = await createTestCompany(server);
    const site = await company.addSite({ name: 'Docks', timeZone: 'Europe/London' });
    const offer = await addVacancyOffer({ ...company, site });

    await acceptOffer(company.guard, offer);

    const [{ body }] = await company.manager.call('listNotifications');
    expect(body).toContain('07:00–15:00');
  });

  it('fills the vacancy with a confirmed shift, once if repeated', async () => {
    const { manager, guard, offer } = await createOffer();
    const device = await registerDevice(server, manager);

    const shift = await guard.call('claimVacancy', { id: offer.vacancyId });

    expect(shift).toMatchObject({ userId: guard.id, state: 'confirmed', startAt: offer.startAt });
    expect(await guard.call('claimVacancy', { id: offer.vacancyId })).toEqual(shift);
    expect(await manager.call('listVacancies', MAY_INSTANTS)).toEqual([]);
    expect(await listPushTitles(device)).toEqual(['Amira Haddad took the shift']);
  });

  it.each([
    [
      "a colleague's claim",
      'filled',
      'offer_taken',
      ({ colleague, offer }) => acceptOffer(colleague, offer),
    ],
    [
      'a direct assignment',
      'filled',
      'offer_taken',
      ({ addShift, colleague }) => addShift({ userId: colleague.id, ...THURSDAY_PERIOD }),
    ],
    [
      'withdrawal',
      'withdrawn',
      'offer_closed',
      ({ manager, offer }) => manager.call('withdrawOffer', { id: offer.id }),
    ],
    [
      "the vacancy's deletion",
      'lapsed',
      'offer_closed',
      ({ manager, offer }) => manager.call('deleteVacancy', { id: offer.vacancyId }),
    ],
    ["the shift's end", 'lapsed', 'offer_closed', ({ offer }) => server.clock.set(offer.endAt)],
  ])(
    'is refused after %s, and the offer is %s',
    async (_event, expectedState, expectedCode, closeOffer) => {
      const company = await createOffer();
      const { manager, guard, offer } = company;

      await closeOffer(company);

      expect((await acceptOffer(guard, offer)).body.code).toBe(expectedCode);
      expect(await getOwnOfferState(guard, offer)).toBe(expectedState);
      expect(await manager.call('listManagedOffers')).toEqual([]);
    },
  );

  it.each([
    ['time_off', grantTimeOff],
    [
      'qualification_missing',
      ({ manager, site }) =>
        manager.call('updateSite', { id: site.id, requiredQualifications: ['First aid'] }),
    ],
  ])('checks eligibility again: %s', async (expectedCode, makeIneligible) => {
    const company = await createOffer();

    await makeIneligible(company);

    expect((await acceptOffer(company.guard, company.offer)).body.code).toBe(expectedCode);
    expect(await getOwnOfferState(company.colleague, company.offer)).toBe('open');
  });

  it('does not describe an overlapping draft', async () => {
    const company = await createOffer();
    const depot = await company.addSite({ name: 'Depot' });
    await addDraft(company, { siteId: depot.id, ...THURSDAY_PERIOD });

    const { body } = await acceptOffer(company.guard, company.offer);

    expect(body).toEqual({ code: 'shift_overlap', message: 'Overlaps an existing shift' });
  });

  it('no longer reports a claimed shift once it is cancelled', async () => {
    const { manager, guard, offer } = await createOffer();
    const { id } = await guard.call('claimVacancy', { id: offer.vacancyId });

    await manager.call('cancelShift', { id });

    expect((await guard.request('claimVacancy', { id: offer.vacancyId })).status).toBe(409);
    expect((await manager.call('getManagedOffer', { id: offer.id })).answers).toMatchObject([
      { shiftId: null },
    ]);
  });
});
