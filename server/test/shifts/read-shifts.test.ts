import { expect, it } from 'vitest';

import { buildPeriod } from '../../../domain/test/support/periods';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

const range = { from: '2027-05-15T08:00+02:00', to: '2027-05-17T08:00+02:00' };

const addDailyShifts = ({ addShift }) =>
  Promise.all(
    [14, 15, 16, 17].map((day) => addShift(buildPeriod(`2027-05-${day}`, '08:00', '16:00'))),
  );

it.each([
  ['listOwnShifts', 'guard'],
  ['listManagedShifts', 'manager'],
])('%s returns starts in [from, to), in order', async (operationName, caller) => {
  const company = await createTestCompany(server);
  const shifts = await addDailyShifts(company);

  expect(await company[caller].call(operationName, range)).toMatchObject([
    { id: shifts[1].id },
    { id: shifts[2].id },
  ]);
});

it("counts only the company's shifts, by state", async () => {
  const company = await createTestCompany(server);
  const shifts = await addDailyShifts(company);
  await addDailyShifts(await createTestCompany(server));
  await company.manager.call('cancelShift', { id: shifts[1].id });

  expect(await company.manager.call('countManagedShifts', range)).toEqual({
    assigned: 1,
    confirmed: 0,
    cancelled: 1,
  });
});

it("continues the manager's list at the cursor", async () => {
  const company = await createTestCompany(server);
  const shifts = await addDailyShifts(company);
  const { headers } = await company.manager.request('listManagedShifts', { ...range, limit: 1 });

  const nextPage = await company.manager.call('listManagedShifts', {
    ...range,
    cursor: headers.get('next-cursor'),
  });

  expect(nextPage).toEqual([{ ...shifts[2], warnings: undefined }]);
});
