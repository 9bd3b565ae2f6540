import { expect, it } from 'vitest';

import { buildPeriod } from '../../../domain/test/support/periods';
import { addDraft } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

// The clock stands at Monday 10 May, 09:00.
const ended = buildPeriod('2027-05-09', '22:00', '06:00');
const running = buildPeriod('2027-05-10', '06:00', '14:00');
const within48Hours = buildPeriod('2027-05-12', '08:59', '09:00');
const after48Hours = buildPeriod('2027-05-12', '09:00', '17:00');
const periods = [ended, running, within48Hours, after48Hours];

it('lists the vacancies that are running or start within 48 hours', async () => {
  const { manager, site } = await createTestCompany(server);
  for (const period of periods) await manager.call('createVacancy', { siteId: site.id, ...period });

  expect(await manager.call('listUrgentVacancies')).toMatchObject([running, within48Hours]);
});

it('lists the unconfirmed shifts that are running or start within 48 hours', async () => {
  const { manager, addShift } = await createTestCompany(server);
  const shifts = await Promise.all(periods.map((period) => addShift(period)));

  expect(await manager.call('listUrgentUnconfirmedShifts')).toMatchObject([
    { id: shifts[1].id },
    { id: shifts[2].id },
  ]);
});

it('omits a confirmed shift', async () => {
  const { manager, guard, addShift } = await createTestCompany(server);

  await guard.call('confirmShift', { id: (await addShift(within48Hours)).id });

  expect(await manager.call('listUrgentUnconfirmedShifts')).toEqual([]);
});

it('counts the drafts that are running or start within 48 hours', async () => {
  const company = await createTestCompany(server);
  for (const period of periods) await addDraft(company, period);

  expect(await company.manager.call('countUrgentDrafts')).toEqual({ count: 2 });
});
