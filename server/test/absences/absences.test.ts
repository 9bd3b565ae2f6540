import { describe, expect, it } from 'vitest';

import { buildPeriod } from '../../../domain/test/support/periods';
import { registerDevice } from '../support/devices';
import {
  acceptOffer,
  addExchange,
  addVacancyOffer,
  getOwnOfferState,
  listPushTitles,
  THURSDAY_PERIOD,
} from '../support/offers';
import { addNeed, listMayEntries, MAY_INSTANTS } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

async function createSickCall(shiftFields = {}) {
  const company = await createTestCompany(server);
  const managerDevice = await registerDevice(server, company.manager);
  const shift = await company.addShift(shiftFields);
  await company.guard.call('reportAbsence', { id: shift.id, reason: 'Fever' });
  return { ...company, managerDevice, shift, id: shift.id };
}

describe('reportAbsence', () => {
  it('notifies the managers once, without the reason', async () => {
    const { guard, managerDevice, id } = await createSickCall();

    await guard.call('reportAbsence', { id, reason: 'Fever' });

    const pushes = await managerDevice.listPushes();
    expect(pushes).toMatchObject([
      { title: "Amira Haddad can't work", data: { uncoveredShiftId: id } },
    ]);
    expect(JSON.stringify(pushes)).not.toContain('Fever');
  });

  it("keeps the shift the guard's, and shows the report to both sides", async () => {
    const { guard, manager, id } = await createSickCall();

    expect(await guard.call('getOwnShift', { id })).toMatchObject({ state: 'assigned' });
    for (const user of [guard, manager])
      expect(await user.call('listAbsences')).toMatchObject([{ shiftId: id, reason: 'Fever' }]);
  });

  it('hides the reason from the colleague who takes the shift, also in SQL', async () => {
    const company = await createSickCall();
    const { colleague, offer } = await addExchange(company, company.shift);
    await acceptOffer(colleague, offer);
    await company.manager.call('decideExchange', { id: offer.id, isApproved: true });

    expect(await colleague.call('listAbsences')).toEqual([]);
    for (const table of ['absences', 'offers', 'shifts', 'notifications', 'history'])
      expect(
        JSON.stringify(await server.queryAs(colleague, `select * from ${table}`)),
      ).not.toContain('Fever');
  });

  it.each([
    ['by an hour', buildPeriod('2027-05-15', '19:00', '03:00'), 1],
    ['to another day', THURSDAY_PERIOD, 0],
  ])(
    'after the shift moves %s, is open only if they overlap',
    async (_label, period, expectedCount) => {
      const { manager, id } = await createSickCall();

      await manager.call('updateShift', { id, ...period });

      expect(await manager.call('listAbsences')).toHaveLength(expectedCount);
    },
  );

  it('takes a new report for a shift that has moved to another day', async () => {
    const { manager, guard, id } = await createSickCall();
    await manager.call('updateShift', { id, ...THURSDAY_PERIOD });

    await guard.call('reportAbsence', { id, reason: 'Exam' });

    expect(await manager.call('listAbsences')).toMatchObject([{ reason: 'Exam' }]);
  });

  it('can be retracted', async () => {
    const { guard, manager, managerDevice, id } = await createSickCall();

    await guard.call('retractAbsence', { id });

    expect(await manager.call('listAbsences')).toEqual([]);
    expect(await listPushTitles(managerDevice)).toContain('Amira Haddad can work after all');
  });
});

describe('releaseShift', () => {
  it.each([true, false])(
    'cancels the shift and leaves one vacancy (site states its cover: %s)',
    async (hasNeed) => {
      const company = await createSickCall();
      const { guard, manager, id } = company;
      if (hasNeed) await addNeed(company);

      const { vacancyId } = await manager.call('releaseShift', { id });

      expect(await manager.call('listVacancies', MAY_INSTANTS)).toMatchObject([{ id: vacancyId }]);
      expect((await guard.call('getOwnShift', { id })).state).toBe('cancelled');
      expect(await manager.call('listAbsences')).toEqual([]);
    },
  );

  it('offers each post that the shift covered, and adds none', async () => {
    const company = await createSickCall(buildPeriod('2027-05-15', '06:00', '06:00'));
    const { manager, id } = company;
    const colleague = await company.addUser();
    await addNeed(company, { startTime: '06:00', endTime: '18:00' });
    await addNeed(company, { startTime: '18:00', endTime: '06:00' });

    await manager.call('releaseShift', { id, offer: true });

    const vacancies = await manager.call('listVacancies', MAY_INSTANTS);
    expect(vacancies).toHaveLength(2);
    expect(await colleague.call('listOwnOffers')).toMatchObject(
      vacancies.map((vacancy) => ({ vacancyId: vacancy.id })),
    );
  });

  it.each([
    ['starts early for its post', '17:45', '02:00', '18:00'],
    ['covers the rest of a partly vacant post', '22:00', '02:00', '18:00'],
    ['only reaches into a post', '11:00', '19:00', '11:00'],
  ])('leaves the vacancy for a shift that %s', async (_label, start, end, expectedStart) => {
    const company = await createSickCall(buildPeriod('2027-05-15', start, end));
    await addNeed(company);

    const { vacancyId } = await company.manager.call('releaseShift', { id: company.id });

    expect(await company.manager.call('getVacancy', { id: vacancyId })).toMatchObject(
      buildPeriod('2027-05-15', expectedStart, end),
    );
  });

  it('does not offer the shift to the sick guard', async () => {
    const { guard, manager, addUser, id } = await createSickCall();
    const colleague = await addUser();

    const { offerId } = await manager.call('releaseShift', { id, offer: true });

    expect(await colleague.call('listOwnOffers')).toMatchObject([{ id: offerId }]);
    expect(await guard.call('listOwnOffers')).toEqual([]);
  });

  it("gives the replacement the shift's notes", async () => {
    const { manager, addUser, id } = await createSickCall({ notes: 'Keys at gate 2' });
    const colleague = await addUser();

    const { vacancyId } = await manager.call('releaseShift', { id, offer: true });

    expect((await colleague.call('claimVacancy', { id: vacancyId })).notes).toBe('Keys at gate 2');
  });

  it('keeps the shift when nobody can be offered it', async () => {
    const { guard, manager, id } = await createSickCall();

    const { body } = await manager.request('releaseShift', { id, offer: true });

    expect(body.code).toBe('nobody_eligible');
    expect((await guard.call('getOwnShift', { id })).state).toBe('assigned');
  });

  it('refuses a shift that has ended', async () => {
    const { manager, shift, id } = await createSickCall();
    server.clock.set(shift.endAt);

    expect((await manager.request('releaseShift', { id })).body.code).toBe('shift_ended');
  });

  it('sends a new offer instead of reopening one that was filled directly', async () => {
    const company = await createTestCompany(server);
    const colleagueDevice = await registerDevice(server, await company.addUser());
    const earlierOffer = await addVacancyOffer(company);
    const { id } = await company.addShift(THURSDAY_PERIOD);
    await company.guard.call('reportAbsence', { id, reason: 'Fever' });

    await company.manager.call('releaseShift', { id, offer: true });

    expect(await getOwnOfferState(company.guard, earlierOffer)).toBe('filled');
    expect(await listPushTitles(colleagueDevice)).toEqual(['Shift on offer', 'Shift on offer']);
  });
});

it('refuses a release that relies on a report which the guard has taken back', async () => {
  const { manager, guard, addShift } = await createTestCompany(server);
  const { id, version } = await addShift();
  await guard.call('reportAbsence', { id, reason: 'Fever' });
  await guard.call('retractAbsence', { id });

  const { body } = await manager.request('releaseShift', { id, version, requiresAbsence: true });

  expect(body.code).toBe('absence_retracted');
  expect((await guard.call('getOwnShift', { id })).state).toBe('assigned');
});

it('does not offer a released shift to the guard who had it', async () => {
  const { manager, guard, addShift, addUser } = await createTestCompany(server);
  const colleague = await addUser();

  await manager.call('releaseShift', { id: (await addShift()).id, offer: true });

  expect(await colleague.call('listOwnOffers')).toHaveLength(1);
  expect(await guard.call('listOwnOffers')).toEqual([]);
});

it('marks a reported shift on the board', async () => {
  const company = await createTestCompany(server);
  await company.guard.call('reportAbsence', { id: (await company.addShift()).id, reason: 'Fever' });

  expect(await listMayEntries(company)).toMatchObject([
    { objections: [{ code: 'absence_reported', isBlocking: true }] },
  ]);
});
