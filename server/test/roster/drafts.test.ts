import { describe, expect, it } from 'vitest';

import { buildPeriod } from '../../../domain/test/support/periods';
import { registerDevice } from '../support/devices';
import {
  addDraft,
  buildDraftCreation,
  listMayEntries,
  MAY_DATES,
  MAY_INSTANTS,
} from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();
const thursday = buildPeriod('2027-05-20', '08:00', '16:00');

const listMayStates = async (company) => (await listMayEntries(company)).map(({ state }) => state);

describe('a draft', () => {
  it('is invisible to its guard through the API', async () => {
    const company = await createTestCompany(server);
    const { guard } = company;

    const { id } = await addDraft(company);

    expect(await guard.call('listOwnShifts', MAY_INSTANTS)).toEqual([]);
    expect(await guard.call('listSites')).toEqual([]);
    expect(await guard.call('listNotifications')).toEqual([]);
    expect((await guard.request('getOwnShift', { id })).status).toBe(404);
  });

  it.each(['drafts', 'roster_entries'])(
    "is hidden from its guard's database identity in %s",
    async (relation) => {
      const company = await createTestCompany(server);
      await addDraft(company);

      expect(await server.queryAs(company.manager, `select id from ${relation}`)).toHaveLength(1);
      expect(await server.queryAs(company.guard, `select id from ${relation}`)).toEqual([]);
    },
  );
});

describe('publishing', () => {
  it('turns a draft into an assigned shift with the same id', async () => {
    const company = await createTestCompany(server);
    const { id } = await addDraft(company, { notes: 'Gate B' });

    await company.manager.call('publishDrafts', MAY_DATES);

    expect(await listMayEntries(company)).toMatchObject([
      { id, state: 'assigned', notes: 'Gate B' },
    ]);
  });

  it('sends each guard one message', async () => {
    const company = await createTestCompany(server);
    const colleague = await company.addUser();
    const guardDevice = await registerDevice(server, company.guard);
    const colleagueDevice = await registerDevice(server, colleague);
    for (const fields of [{}, thursday, { userId: colleague.id }]) await addDraft(company, fields);

    const result = await company.manager.call('publishDrafts', MAY_DATES);

    expect(result).toEqual({ shiftCount: 3, personCount: 2 });
    expect(await guardDevice.listPushes()).toMatchObject([
      { title: '2 new shifts', body: 'Sat 15 May to Thu 20 May', data: { screen: 'open-shifts' } },
    ]);
    expect(await colleagueDevice.listPushes()).toMatchObject([{ title: 'New shift' }]);
  });

  it("keeps a draft that starts after the period in its site's time zone", async () => {
    const company = await createTestCompany(server);
    await addDraft(company);
    await addDraft(company, buildPeriod('2027-05-20', '00:30', '08:00'));

    await company.manager.call('publishDrafts', { ...MAY_DATES, untilDate: '2027-05-19' });

    expect(await listMayStates(company)).toEqual(['assigned', 'draft']);
  });

  it('keeps the drafts of other sites', async () => {
    const company = await createTestCompany(server);
    await addDraft(company);
    await addDraft(company, { ...thursday, siteId: (await company.addSite({ name: 'Depot' })).id });

    await company.manager.call('publishDrafts', { ...MAY_DATES, siteId: company.site.id });

    expect(await listMayStates(company)).toEqual(['assigned', 'draft']);
  });

  it('checks the rules again, and publishes nothing when one draft is blocked', async () => {
    const company = await createTestCompany(server);
    const { manager, guard } = company;
    for (const fields of [{}, thursday]) await addDraft(company, fields);
    await manager.call('grantTimeOff', {
      id: guard.id,
      fromDate: '2027-05-20',
      untilDate: '2027-05-20',
    });

    expect(await manager.request('publishDrafts', MAY_DATES)).toMatchObject({
      status: 409,
      body: { message: 'Amira Haddad, Thu 20 May: Has approved time off' },
    });
    expect(await listMayStates(company)).toEqual(['draft', 'draft']);
  });

  it('is rejected when the draft count differs from expectedCount', async () => {
    const company = await createTestCompany(server);
    for (const fields of [{}, thursday]) await addDraft(company, fields);

    const response = await company.manager.request('publishDrafts', {
      ...MAY_DATES,
      expectedCount: 1,
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'drafts_changed' } });
  });

  it('succeeds once when two requests race', async () => {
    const company = await createTestCompany(server);
    await addDraft(company);
    const publishDrafts = () =>
      company.manager.request('publishDrafts', { ...MAY_DATES, expectedCount: 1 });

    const responses = await Promise.all([publishDrafts(), publishDrafts()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await company.guard.call('listNotifications')).toHaveLength(1);
  });
});

it('keeps the shifts when the drafts are discarded', async () => {
  const company = await createTestCompany(server);
  await company.addShift();
  await addDraft(company, thursday);

  await company.manager.call('discardDrafts', MAY_DATES);

  expect(await listMayStates(company)).toEqual(['assigned']);
});

it('accepts a repeated creation, as sent after a lost response', async () => {
  const company = await createTestCompany(server);
  const changes = [buildDraftCreation(company)];
  await company.manager.call('changeRoster', { changes });

  expect(await company.manager.call('changeRoster', { changes })).toMatchObject({ isSaved: true });
  expect(await listMayEntries(company)).toHaveLength(1);
});
