import { describe, expect, it } from 'vitest';

import { buildPeriod } from '../../../domain/test/support/periods';
import { addDraft, addNeed, MAY_DATES } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();
const saturday = { fromDate: '2027-05-15', untilDate: '2027-05-15' };

describe('the rows', () => {
  const listRows = ({ manager }, fields = {}) =>
    manager.call('listBoardRows', { ...MAY_DATES, by: 'person', ...fields });

  it('include a disabled person only while they are booked', async () => {
    const company = await createTestCompany(server);
    await company.addShift();

    for (const { id } of [company.guard, await company.addUser()])
      await company.manager.call('updateUser', { id, active: false });

    expect(await listRows(company)).toMatchObject([
      { name: 'Amira Haddad', entries: [{ objections: [{ code: 'user_disabled' }] }] },
    ]);
  });

  it("of one site's people also show their shifts at other sites", async () => {
    const company = await createTestCompany(server);
    const depot = await company.addSite({ name: 'Depot' });
    await company.addUser();
    await company.addShift();
    await company.addShift({ siteId: depot.id, ...buildPeriod('2027-05-20', '08:00', '16:00') });

    expect(await listRows(company, { siteId: depot.id })).toMatchObject([
      { entries: [{ siteName: 'Harbour Gate' }, { siteName: 'Depot' }] },
    ]);
  });

  it('by site hold the entries and the vacancies', async () => {
    const company = await createTestCompany(server);
    await addNeed(company, { headcount: 2 });
    await company.addShift();

    expect(await listRows(company, { by: 'site' })).toMatchObject([
      { entries: [{ userName: 'Amira Haddad' }], vacancies: [{ date: '2027-05-15' }] },
    ]);
  });
});

describe('the summary', () => {
  it('counts the drafts, and the filled and needed posts', async () => {
    const company = await createTestCompany(server);
    await addNeed(company, { headcount: 4 });
    await addDraft(company);
    await addDraft(company, buildPeriod('2027-05-14', '23:00', '04:00'));

    expect(await company.manager.call('getBoardSummary', saturday)).toMatchObject({
      draftCount: 1,
      days: [{ neededCount: 4, filledCount: 1, vacancyCount: 3 }],
    });
  });

  it('counts a post with two uncovered parts as one unfilled post', async () => {
    const company = await createTestCompany(server);
    await addNeed(company, { headcount: 2 });
    await company.addShift();
    await company.addShift({
      userId: (await company.addUser()).id,
      ...buildPeriod('2027-05-15', '20:00', '22:00'),
    });

    expect((await company.manager.call('getBoardSummary', saturday)).days).toMatchObject([
      { neededCount: 2, filledCount: 1, vacancyCount: 2 },
    ]);
  });
});
