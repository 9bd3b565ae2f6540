import { expect, it } from 'vitest';

import { toBerlinInstant } from '../../../domain/test/support/periods';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

async function releaseAtTenPm() {
  const company = await createTestCompany(server);
  const { id } = await company.addShift();
  await company.guard.call('confirmShift', { id });
  server.clock.set(toBerlinInstant('2027-05-15 22:00:30'));
  return { ...company, ...(await company.manager.call('releaseShift', { id })) };
}

it('keeps the hours that the released guard has worked', async () => {
  const { manager } = await releaseAtTenPm();

  expect(await manager.call('listHours', { month: '2027-05' })).toMatchObject([{ hours: 4 }]);
});

it('leaves the rest of the shift vacant', async () => {
  const { manager, vacancyId } = await releaseAtTenPm();

  const vacancy = await manager.call('getVacancy', { id: vacancyId });

  expect(vacancy).toMatchObject({
    startAt: toBerlinInstant('2027-05-15 22:00'),
    endAt: toBerlinInstant('2027-05-16 02:00'),
  });
});
