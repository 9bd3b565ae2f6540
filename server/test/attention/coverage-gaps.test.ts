import { describe, expect, it } from 'vitest';

import { NEXT_CURSOR_HEADER } from '@scheduling/domain/api/paging';

import { buildPeriod } from '../../../domain/test/support/periods';
import { addQualification } from '../support/documents';
import { addDraft } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

const buildDayShift = (date: string) => buildPeriod(date, '08:00', '16:00');

/** The guard holds the required licence, and has shifts on 14 May, 15 May and 1 December. */
async function createBookedCompany() {
  const company = await createTestCompany(server);
  const licence = await addQualification(company);
  await company.manager.call('updateSite', {
    id: company.site.id,
    requiredQualifications: [licence.name],
  });
  const shiftIds = [];
  for (const date of ['2027-05-14', '2027-05-15', '2027-12-01'])
    shiftIds.push((await company.addShift(buildDayShift(date))).id);
  const setLicenceEnd = (validUntil: string) =>
    company.manager.call('updateQualification', { id: licence.id, validUntil });
  return { ...company, licence, shiftIds, setLicenceEnd };
}

describe.each(['manager', 'guard'])('the coverage gaps that the %s gets', (role) => {
  const listGaps = (company) => company[role].call('listCoverageGaps');

  it('list the shifts after an expiry', async () => {
    const company = await createBookedCompany();

    await company.setLicenceEnd('2027-05-14');

    expect(await listGaps(company)).toMatchObject([
      {
        userName: 'Amira Haddad',
        cause: 'Guard licence ends 14 May',
        shiftIds: company.shiftIds.slice(1),
      },
    ]);
  });

  it('are empty after a renewal', async () => {
    const company = await createBookedCompany();
    await company.setLicenceEnd('2027-05-14');

    await addQualification(company, { grantedOn: '2027-05-15' });

    expect(await listGaps(company)).toEqual([]);
  });

  it('list the shifts from the day of a withdrawal', async () => {
    const company = await createBookedCompany();

    await company.manager.call('withdrawQualification', {
      id: company.licence.id,
      withdrawnOn: '2027-12-01',
    });

    expect(await listGaps(company)).toMatchObject([
      { cause: 'Guard licence ends 30 Nov', shiftIds: company.shiftIds.slice(2) },
    ]);
  });

  it('list every shift at a site that adds a requirement', async () => {
    const company = await createBookedCompany();

    await company.manager.call('updateSite', {
      id: company.site.id,
      requiredQualifications: ['First aid'],
    });

    expect(await listGaps(company)).toMatchObject([
      { cause: 'First aid is missing', shiftIds: company.shiftIds },
    ]);
  });

  it('list the shifts during approved time off', async () => {
    const company = await createBookedCompany();

    await company.manager.call('grantTimeOff', {
      id: company.guard.id,
      fromDate: '2027-05-15',
      untilDate: '2027-05-15',
    });

    expect(await listGaps(company)).toMatchObject([
      { cause: 'Has approved time off', shiftIds: [company.shiftIds[1]] },
    ]);
  });

  it('omit drafts, cancelled shifts and ended shifts', async () => {
    const company = await createBookedCompany();
    await addDraft(company, buildDayShift('2027-05-20'));
    await company.manager.call('cancelShift', { id: company.shiftIds[2] });
    server.clock.set('2027-05-15T15:59+02:00');

    await company.setLicenceEnd('2027-05-01');

    expect(await listGaps(company)).toMatchObject([{ shiftIds: [company.shiftIds[1]] }]);
  });
});

it("gives a guard none of a colleague's gaps", async () => {
  const company = await createBookedCompany();
  await company.setLicenceEnd('2027-05-14');
  const colleague = await company.addUser();

  expect(await colleague.call('listCoverageGaps', { userId: company.guard.id })).toEqual([]);
});

it('pages the gaps earliest first, each with all its shifts', async () => {
  const { manager, addUser, addShift } = await createTestCompany(server);
  const firstDates = ['2027-05-10', '2027-05-11', '2027-05-20', '2027-09-01'];
  for (const firstDate of firstDates.toReversed()) {
    const { id: userId } = await addUser({ fullName: firstDate });
    for (const date of [firstDate, '2027-12-01'])
      await addShift({ userId, ...buildDayShift(date) });
    await manager.call('updateUser', { id: userId, active: false });
  }

  const gaps = [];
  let cursor;
  do {
    const { body, headers } = await manager.request('listCoverageGaps', { limit: 1, cursor });
    gaps.push(...body);
    cursor = headers.get(NEXT_CURSOR_HEADER);
  } while (cursor);

  expect(gaps.map(({ userName, shiftIds }) => [userName, shiftIds.length])).toEqual(
    firstDates.map((date) => [date, 2]),
  );
});
