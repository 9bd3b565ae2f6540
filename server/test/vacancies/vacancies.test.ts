import { describe, expect, it } from 'vitest';

import { buildPeriod } from '../../../domain/test/support/periods';
import {
  addDraft,
  addNeed,
  buildDraftCreation,
  buildUpdate,
  MAY_DATES,
  MAY_INSTANTS,
  SATURDAY_NEED,
} from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();
const saturdayNight = buildPeriod('2027-05-15', '18:00', '02:00');

const listVacancies = ({ manager }, range = MAY_INSTANTS) => manager.call('listVacancies', range);

describe('a recurring need', () => {
  async function createCompanyWithNeed(fields = {}) {
    const company = await createTestCompany(server);
    return { ...company, need: await addNeed(company, fields) };
  }

  it('gives a vacancy on each of its weekdays between its dates', async () => {
    const company = await createCompanyWithNeed({ weekdays: [1, 6], untilDate: '2027-05-22' });

    expect(await listVacancies(company)).toMatchObject(
      ['2027-05-15', '2027-05-17', '2027-05-22'].map((date) => buildPeriod(date, '18:00', '02:00')),
    );
  });

  it('is filled by shifts and drafts alike', async () => {
    const company = await createCompanyWithNeed({ headcount: 3 });

    await company.addShift();
    await addDraft(company, { userId: (await company.addUser()).id });

    expect(await listVacancies(company)).toHaveLength(1);
  });

  it('leaves the time vacant that a shorter shift does not cover', async () => {
    const company = await createCompanyWithNeed();

    await company.addShift(buildPeriod('2027-05-15', '18:00', '01:00'));

    expect(await listVacancies(company)).toMatchObject([
      buildPeriod('2027-05-16', '01:00', '02:00'),
    ]);
  });

  it('is vacant again after a cancellation', async () => {
    const company = await createCompanyWithNeed();
    const { id } = await company.addShift();

    await company.manager.call('cancelShift', { id });

    expect(await listVacancies(company)).toMatchObject([saturdayNight]);
  });

  it('is vacant again after its guard is disabled', async () => {
    const company = await createCompanyWithNeed();
    await company.addShift();

    await company.manager.call('updateUser', { id: company.guard.id, active: false });

    expect(await listVacancies(company)).toMatchObject([saturdayNight]);
  });

  it("follows the site's time zone", async () => {
    const company = await createCompanyWithNeed();

    await company.manager.call('updateSite', { id: company.site.id, timeZone: 'Pacific/Auckland' });

    const [{ id }] = await listVacancies(company);
    expect(await company.manager.call('getVacancy', { id })).toMatchObject({
      startAt: '2027-05-15T06:00:00.000Z',
    });
  });

  it('has no end after it is replaced without untilDate', async () => {
    const company = await createCompanyWithNeed();

    await company.manager.call('replaceCoverNeed', {
      id: company.need.id,
      ...SATURDAY_NEED,
      untilDate: undefined,
    });

    expect(await listVacancies(company)).toHaveLength(3);
  });

  it('has no vacancies after it is deleted', async () => {
    const company = await createCompanyWithNeed();

    await company.manager.call('deleteCoverNeed', { id: company.need.id });

    expect(await listVacancies(company)).toEqual([]);
  });

  it('gives a vacancy the same id in every range', async () => {
    const company = await createCompanyWithNeed({ startTime: '06:00', endTime: '06:00' });
    await company.addShift(buildPeriod('2027-05-14', '20:00', '08:00'));
    await company.addShift(buildPeriod('2027-05-15', '08:00', '04:00'));
    const [vacancy] = await listVacancies(company);

    expect(await listVacancies(company, { from: vacancy.startAt, to: vacancy.endAt })).toEqual([
      vacancy,
    ]);
  });
});

describe('a one-off vacancy', () => {
  const addOneOff = ({ manager, site }) =>
    manager.call('createVacancy', { siteId: site.id, ...saturdayNight });

  it('is not filled by an earlier draft, even once that is published', async () => {
    const company = await createTestCompany(server);
    await addDraft(company);
    const { id } = await addOneOff(company);

    await company.manager.call('publishDrafts', MAY_DATES);

    expect(await listVacancies(company)).toMatchObject([{ id, isOneOff: true }]);
  });

  it('stays filled when further ones with the same times are added and filled', async () => {
    const company = await createTestCompany(server);

    for (let count = 0; count < 4; count++) {
      await addOneOff(company);
      await company.addShift({ userId: (await company.addUser()).id });
    }

    expect(await listVacancies(company)).toEqual([]);
  });

  it('stays filled when an earlier shift is cancelled', async () => {
    const company = await createTestCompany(server);
    const earlierShift = await company.addShift();
    await addOneOff(company);
    await company.addShift({ userId: (await company.addUser()).id });

    await company.manager.call('cancelShift', { id: earlierShift.id });

    expect(await listVacancies(company)).toEqual([]);
  });

  it('is rejected when it lasts more than 24 hours', async () => {
    const { manager, site } = await createTestCompany(server);
    const input = { siteId: site.id, ...saturdayNight, endAt: '2027-05-17T00:00Z' };

    expect((await manager.request('createVacancy', input)).status).toBe(422);
  });
});

it('keeps a one-off post filled when a colleague takes over the rest of its shift', async () => {
  const company = await createTestCompany(server);
  await company.manager.call('createVacancy', { siteId: company.site.id, ...saturdayNight });
  const shift = await company.addShift();
  const { id: userId } = await company.addUser();
  const splitAt = '2027-05-15T22:00+02:00';

  await company.manager.call('changeRoster', {
    changes: [
      buildUpdate(shift, { endAt: splitAt }),
      { ...buildDraftCreation(company, { userId, startAt: splitAt }), isDraft: false },
    ],
  });

  expect(await listVacancies(company)).toEqual([]);
});
