import { expect, it } from 'vitest';

import { buildPeriod, toBerlinInstant } from '../../../domain/test/support/periods';
import { addNeed, MAY_INSTANTS } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

const TEN_PM = toBerlinInstant('2027-05-15 22:00:30');
const REMAINING_PERIOD = buildPeriod('2027-05-15', '22:00', '02:00');

async function releaseAtTenPm(addCover?) {
  const company = await createTestCompany(server);
  await addCover?.(company);
  const { id } = await company.addShift();
  await company.guard.call('confirmShift', { id });
  server.clock.set(TEN_PM);
  return { ...company, ...(await company.manager.call('releaseShift', { id })) };
}

it('keeps the hours that the released guard has worked', async () => {
  const { manager } = await releaseAtTenPm();

  expect(await manager.call('listHours', { month: '2027-05' })).toMatchObject([{ hours: 4 }]);
});

it.each([
  ['no', undefined],
  ['recurring', addNeed],
  [
    'one-off',
    ({ manager, site }) =>
      manager.call('createVacancy', {
        siteId: site.id,
        ...buildPeriod('2027-05-15', '18:00', '02:00'),
      }),
  ],
])('leaves only the rest of the shift vacant, with %s cover', async (_kind, addCover) => {
  const { manager, vacancyId } = await releaseAtTenPm(addCover);

  expect(await manager.call('listVacancies', MAY_INSTANTS)).toMatchObject([
    { id: vacancyId, ...REMAINING_PERIOD },
  ]);
});

it('does not offer the rest of the shift to the guard who reported sick', async () => {
  const { manager, guard, addShift, addUser } = await createTestCompany(server);
  await addUser();
  const { id } = await addShift();
  server.clock.set(TEN_PM);
  await guard.call('reportAbsence', { id, reason: 'Fever' });

  await manager.call('releaseShift', { id, offer: true });

  expect(await guard.call('listOwnOffers')).toEqual([]);
});

it('releases a guard who has been given time off during the shift', async () => {
  const { manager, guard, addShift } = await createTestCompany(server);
  const { id } = await addShift();
  server.clock.set(TEN_PM);
  const dates = { fromDate: '2027-05-15', untilDate: '2027-05-17' };
  await manager.call('grantTimeOff', { id: guard.id, ...dates });

  expect((await manager.request('releaseShift', { id })).status).toBe(200);
});
