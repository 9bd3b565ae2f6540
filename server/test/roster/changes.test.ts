import { describe, expect, it } from 'vitest';

import { buildPeriod } from '../../../domain/test/support/periods';
import { registerDevice } from '../support/devices';
import {
  addDraft,
  addNeed,
  buildDraftCreation,
  buildUpdate,
  listMayEntries,
  MAY_INSTANTS,
} from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();
const thursday = buildPeriod('2027-05-20', '08:00', '16:00');

describe('a set of changes', () => {
  it('saves and sends nothing when one change is blocked', async () => {
    const company = await createTestCompany(server);
    const shift = await company.addShift();
    const device = await registerDevice(server, company.guard);

    const response = await company.manager.request('changeRoster', {
      changes: [buildUpdate(shift, thursday), buildDraftCreation(company, thursday)],
    });

    expect(response).toMatchObject({
      status: 409,
      body: { message: 'Amira Haddad, Thu 20 May: Overlaps an existing shift' },
    });
    expect(await listMayEntries(company)).toMatchObject([{ date: '2027-05-15', version: 1 }]);
    expect(await device.listPushes()).toEqual([]);
  });

  it('swaps the guards of two simultaneous shifts', async () => {
    const company = await createTestCompany(server);
    const first = await company.addShift();
    const second = await company.addShift({ userId: (await company.addUser()).id });

    await company.manager.call('changeRoster', {
      changes: [
        buildUpdate(first, { userId: second.userId }),
        buildUpdate(second, { userId: first.userId }),
      ],
    });

    expect(await listMayEntries(company)).toMatchObject([
      { id: second.id, userName: 'Amira Haddad' },
      { id: first.id, userName: 'Jonas Brandt' },
    ]);
  });

  it('may reuse the time that a later change in it frees', async () => {
    const company = await createTestCompany(server);
    const { id, version } = await company.addShift();
    const creation = { ...buildDraftCreation(company), isDraft: false };

    await company.manager.call('changeRoster', {
      changes: [creation, { id, version, isDraft: false, assignment: null }],
    });

    expect(await listMayEntries(company)).toMatchObject([{ id: creation.id, state: 'assigned' }]);
  });

  it('is rejected when it names one draft twice', async () => {
    const company = await createTestCompany(server);
    const change = buildDraftCreation(company);

    expect(
      (await company.manager.request('changeRoster', { changes: [change, change] })).status,
    ).toBe(422);
  });

  it("is rejected when it names another company's guard", async () => {
    const company = await createTestCompany(server);
    const { guard } = await createTestCompany(server);
    const changes = [buildDraftCreation(company, { userId: guard.id })];

    expect((await company.manager.request('changeRoster', { changes })).status).toBe(404);
  });
});

describe('two managers at once', () => {
  async function sendConcurrently({ manager, addUser }, changes) {
    const managers = [manager, await addUser({ role: 'manager' })];
    const responses = await Promise.all(
      managers.map((caller, index) =>
        caller.request('changeRoster', { changes: [changes[index]] }),
      ),
    );
    return responses.map(({ status }) => status).sort();
  }

  it('cannot both edit one version of a draft', async () => {
    const company = await createTestCompany(server);
    const draft = await addDraft(company);
    const changes = ['Gate A', 'Gate B'].map((notes) => buildUpdate(draft, { notes }));

    expect(await sendConcurrently(company, changes)).toEqual([200, 409]);
  });

  it('cannot both draft one guard for the same time', async () => {
    const company = await createTestCompany(server);
    const changes = [buildDraftCreation(company), buildDraftCreation(company)];

    expect(await sendConcurrently(company, changes)).toEqual([200, 409]);
  });

  it('cannot both fill one vacancy', async () => {
    const company = await createTestCompany(server);
    await addNeed(company);
    const [vacancy] = await company.manager.call('listVacancies', MAY_INSTANTS);
    const changes = [company.guard, await company.addUser()].map(({ id }) => ({
      ...buildDraftCreation(company, { userId: id }),
      vacancyId: vacancy.id,
    }));

    expect(await sendConcurrently(company, changes)).toEqual([200, 404]);
  });
});
