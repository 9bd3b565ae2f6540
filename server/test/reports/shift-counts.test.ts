import fc from 'fast-check';
import { expect, it } from 'vitest';

import { addTotals, ZERO_TOTALS } from '@scheduling/domain/reports/premium-hours';

import { buildPeriod } from '../../../domain/test/support/periods';
import { compactShiftCounts } from '../../src/features/reports/shift-counts';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();
const MAY = { month: '2027-05' };

const edit = fc.record({
  action: fc.constantFrom('create', 'move', 'cancel', 'delete', 'compact'),
  index: fc.nat(),
  period: fc.constantFrom(
    buildPeriod('2027-04-30', '22:00', '06:00'),
    buildPeriod('2027-05-16', '08:00', '16:07'),
    buildPeriod('2027-05-16', '08:00', '20:00'),
    buildPeriod('2027-05-31', '22:00', '06:00'),
    buildPeriod('2027-06-01', '00:00', '08:00'),
  ),
});

/** The server may refuse the edit, as it does an overlap. */
async function attemptEdit({ manager, buildShift }, userIds, shiftIds, { action, index, period }) {
  const id = shiftIds[index % shiftIds.length];
  if (action === 'move') await manager.request('updateShift', { id, ...period });
  if (action === 'cancel') await manager.request('cancelShift', { id });
  if (action === 'delete') await server.queryAsSystem('delete from shifts where id = $1', [id]);
  if (action === 'compact') await compactShiftCounts(server.services);
  if (action === 'create') {
    const userId = userIds[index % userIds.length];
    const { body } = await manager.request('createShift', buildShift({ userId, ...period }));
    if (body.id) shiftIds.push(body.id);
  }
}

it('keeps the total equal to the sum of the rows after any edits', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { minLength: 10, maxLength: 25 }), async (edits) => {
      const company = await createTestCompany(server);
      const userIds = [company.guard.id, (await company.addUser()).id];
      const shiftIds = [(await company.addShift()).id];
      for (const nextEdit of edits) await attemptEdit(company, userIds, shiftIds, nextEdit);

      const rows = await company.manager.call('listHours', MAY);

      expect(await company.manager.call('getHoursTotal', MAY)).toEqual(
        rows.reduce(addTotals, ZERO_TOTALS),
      );
    }),
    { numRuns: 10 },
  );
});

it('compacts to one row for each period that still has shifts', async () => {
  const { companyId, manager, addShift, addUser } = await createTestCompany(server);
  await addShift();
  await addShift({ userId: (await addUser()).id });
  const { id } = await addShift(buildPeriod('2027-05-12', '08:00', '16:00'));
  await manager.call('cancelShift', { id });

  await compactShiftCounts(server.services);

  expect(
    await server.queryAsSystem('select delta from shift_counts where company_id = $1', [companyId]),
  ).toEqual([{ delta: 2 }]);
});
