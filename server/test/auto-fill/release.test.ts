import { expect } from 'vitest';

import { it } from '../faults/support/fixtures';
import { buildFuturePeriod } from '../faults/support/future-period';
import { runAutoFill } from '../support/auto-fill';

it('runs the search in a worker thread of the built server', async ({
  startServer,
  createCompany,
}) => {
  const company = await createCompany(await startServer(), { timeZone: 'UTC' });
  const period = buildFuturePeriod();
  const [date] = period.startAt.split('T');
  await company.manager.call('createVacancy', { siteId: company.site.id, ...period });

  const { summary } = await runAutoFill(company, { fromDate: date, untilDate: date });

  expect(summary).toMatchObject({ vacancyCount: 1, filledCount: 1 });
});
