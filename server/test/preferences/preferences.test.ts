import { expect, it } from 'vitest';

import { limits } from '@scheduling/domain/api/limits';

import { NO_TERMS, SATURDAYS_OFF_WISH } from '../support/auto-fill';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

it('has no working terms by default', async () => {
  const { manager, guard } = await createTestCompany(server);

  expect(await manager.call('getWorkingTerms', { id: guard.id })).toEqual(NO_TERMS);
});

it('replaces working terms as a whole', async () => {
  const {
    manager,
    guard: { id },
  } = await createTestCompany(server);
  await manager.call('setWorkingTerms', { id, ...NO_TERMS, maxWeekends: 2 });

  await manager.call('setWorkingTerms', { id, ...NO_TERMS, maxHours: 86.5 });

  expect(await manager.call('getWorkingTerms', { id })).toEqual({ ...NO_TERMS, maxHours: 86.5 });
});

it.each([
  ['maxHours', { minHours: 100, maxHours: 80 }],
  ['maxWorkingRun', { minWorkingRun: 4, maxWorkingRun: 3 }],
])('refuses %s below its minimum', async (field, terms) => {
  const { manager, guard } = await createTestCompany(server);

  const { body } = await manager.request('setWorkingTerms', {
    id: guard.id,
    ...NO_TERMS,
    ...terms,
  });

  expect(body.fields).toEqual({ [field]: 'Must not be below the minimum' });
});

it("lists a wish until its last day ends in the company's zone", async () => {
  const { guard } = await createTestCompany(server);
  const wish = await guard.call('addWish', { ...SATURDAYS_OFF_WISH, untilDate: '2027-05-15' });

  server.clock.set('2027-05-15T23:59+02:00');
  expect(await guard.call('listWishes')).toEqual([wish]);
  server.clock.set('2027-05-16T00:00+02:00');
  expect(await guard.call('listWishes')).toEqual([]);
});

it('refuses a wish that is already over', async () => {
  const { guard } = await createTestCompany(server);

  const { body } = await guard.request('addWish', {
    ...SATURDAYS_OFF_WISH,
    untilDate: '2027-05-09',
  });

  expect(body.fields).toEqual({ untilDate: 'Must not be in the past' });
});

it('refuses a wish past the limit per person', async () => {
  const { companyId, guard } = await createTestCompany(server);
  await server.queryAsSystem(
    `insert into wishes (company_id, user_id, wants_to_work, weekdays, from_date)
     select $1, $2, false, '{6}', '2027-05-01' from generate_series(1, $3)`,
    [companyId, guard.id, limits.wishesPerPerson],
  );

  expect((await guard.request('addWish', SATURDAYS_OFF_WISH)).body.code).toBe('too_many_wishes');
});
