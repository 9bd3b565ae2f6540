import { expect, it } from 'vitest';

import { ALL_WEEKDAYS } from '@scheduling/domain/time/day-number';

import { buildPeriod } from '../../../domain/test/support/periods';
import { NO_TERMS, runAutoFill, SATURDAYS_OFF_WISH } from '../support/auto-fill';
import { addDraft, addNeed, listMayEntries } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();
const EVERY_DAY = { weekdays: ALL_WEEKDAYS, fromDate: '2027-05-01', untilDate: '2027-06-30' };

async function fillAndAccept(company, scope = {}) {
  const { id, summary } = await runAutoFill(company, scope);
  const { draftCount } = await company.manager.call('acceptAutoFill', { id });
  expect(draftCount).toBe(summary.filledCount);
  return summary;
}

it('fills the future vacancies without an objection on the board', async () => {
  const company = await createTestCompany(server);
  await Promise.all([company.addUser(), company.addUser(), company.addUser()]);
  await addNeed(company, EVERY_DAY);
  await addNeed(company, { ...EVERY_DAY, startTime: '06:00', endTime: '14:00' });
  await company.manager.call('grantTimeOff', {
    id: company.guard.id,
    fromDate: '2027-05-17',
    untilDate: '2027-05-19',
  });

  const summary = await fillAndAccept(company);

  expect(summary).toMatchObject({ vacancyCount: 43, filledCount: 43, unfilled: [] });
  expect(await listMayEntries(company)).toMatchObject(
    Array(43).fill({ state: 'draft', objections: [] }),
  );
});

it('leaves published shifts and hand-placed drafts alone', async () => {
  const company = await createTestCompany(server);
  await addNeed(company, { untilDate: '2027-05-29' });
  await company.addShift();
  await addDraft(company, buildPeriod('2027-05-22', '18:00', '02:00'));
  const earlierEntries = await listMayEntries(company);

  const summary = await fillAndAccept(company);

  expect(await listMayEntries(company)).toMatchObject([...earlierEntries, { date: '2027-05-29' }]);
  expect(summary.people).toMatchObject([{ earlierHours: 16, addedHours: 8 }]);
});

it('counts the rest before a shift just after the period', async () => {
  const company = await createTestCompany(server);
  await addNeed(company, { ...EVERY_DAY, fromDate: '2027-05-31' });
  await company.addShift(buildPeriod('2027-06-01', '06:00', '14:00'));

  const { summary } = await runAutoFill(company);

  expect(summary.unfilled).toMatchObject([
    {
      siteName: 'Harbour Gate',
      zone: 'Europe/Berlin',
      reason: 'Only 1 person is employed, and they are resting',
    },
  ]);
});

it('counts working terms per month in a period across two months', async () => {
  const company = await createTestCompany(server);
  await addNeed(company, EVERY_DAY);
  await company.addShift(buildPeriod('2027-05-01', '18:00', '02:00'));
  await company.manager.call('setWorkingTerms', {
    id: company.guard.id,
    ...NO_TERMS,
    maxNightShifts: 2,
  });

  const summary = await fillAndAccept(company, { fromDate: '2027-05-28', untilDate: '2027-06-04' });

  expect(summary.filledCount).toBe(3);
  expect(await listMayEntries(company)).toHaveLength(2);
});

it('puts cover before a wish, and counts the wishes from today on', async () => {
  const company = await createTestCompany(server);
  await addNeed(company);
  await company.guard.call('addWish', SATURDAYS_OFF_WISH);

  const { summary } = await runAutoFill(company);

  expect(summary).toMatchObject({ filledCount: 1, wishCount: 3, metWishCount: 2 });
});

it('fills only the chosen sites', async () => {
  const company = await createTestCompany(server);
  const depot = await company.addSite({ name: 'Depot' });
  await company.addUser();
  await addNeed(company);
  await addNeed({ ...company, site: depot });

  await fillAndAccept(company, { siteIds: [depot.id] });

  expect(await listMayEntries(company)).toMatchObject([{ siteName: 'Depot' }]);
});

it("reads the period's days in each site's zone", async () => {
  const company = await createTestCompany(server);
  const eastSite = await company.addSite({ name: 'East', timeZone: 'Pacific/Auckland' });
  const westSite = await company.addSite({ name: 'West', timeZone: 'Pacific/Honolulu' });
  await addNeed({ ...company, site: eastSite }, { startTime: '00:00' });
  await addNeed({ ...company, site: westSite }, { startTime: '23:00' });

  const { summary } = await runAutoFill(company, {
    fromDate: '2027-05-15',
    untilDate: '2027-05-15',
  });

  expect(summary.vacancyCount).toBe(2);
});
