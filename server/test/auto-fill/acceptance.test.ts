import { expect, it } from 'vitest';

import { buildPeriod } from '../../../domain/test/support/periods';
import { NO_TERMS, runAutoFill } from '../support/auto-fill';
import { addNeed, listMayEntries, MAY_DATES } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

const planChanges = {
  'the vacancy was filled': async ({ addShift, addUser }) =>
    addShift({ userId: (await addUser()).id }),
  'the guard got time off': ({ manager, guard }) =>
    manager.call('grantTimeOff', { id: guard.id, ...MAY_DATES }),
  'the guard was disabled': ({ manager, guard }) =>
    manager.call('updateUser', { id: guard.id, active: false }),
  'the guard needs rest': ({ addShift }) => addShift(buildPeriod('2027-05-15', '06:00', '14:00')),
  'the working terms changed': ({ manager, guard }) =>
    manager.call('setWorkingTerms', { id: guard.id, ...NO_TERMS, maxNightShifts: 0 }),
};

it.each(Object.entries(planChanges))(
  'skips a shift when, since the search, %s',
  async (_, changePlan) => {
    const company = await createTestCompany(server);
    await addNeed(company);
    const { id } = await runAutoFill(company);
    await changePlan(company);

    expect(await company.manager.call('acceptAutoFill', { id })).toMatchObject({
      draftCount: 0,
      skippedCount: 1,
    });
  },
);

it("skips only as many shifts as the week's limit requires", async () => {
  const company = await createTestCompany(server);
  await addNeed(company, { weekdays: [1, 2, 3, 4], endTime: '06:00', fromDate: '2027-05-10' });
  const { id } = await runAutoFill(company);
  await company.addShift();

  expect(await company.manager.call('acceptAutoFill', { id })).toMatchObject({
    draftCount: 3,
    skippedCount: 1,
  });
});

it('stores the drafts once when two acceptances race', async () => {
  const company = await createTestCompany(server);
  await addNeed(company);
  const { id } = await runAutoFill(company);

  const responses = await Promise.all(
    [1, 2].map(() => company.manager.request('acceptAutoFill', { id })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
  expect(await listMayEntries(company)).toHaveLength(1);
});

it('stores nothing when the run is discarded', async () => {
  const company = await createTestCompany(server);
  await addNeed(company);
  const { id } = await runAutoFill(company);

  await company.manager.call('discardAutoFill', { id });

  expect(await company.manager.call('listAutoFillRuns')).toEqual([]);
  expect(await listMayEntries(company)).toEqual([]);
});
