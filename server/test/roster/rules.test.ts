import { describe, expect, it } from 'vitest';

import { buildPeriod } from '../../../domain/test/support/periods';
import { addQualification } from '../support/documents';
import { addDraft, buildDraftCreation, listMayEntries } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

async function createCompanyRequiringLicence(siteFields = {}) {
  const company = await createTestCompany(server);
  await company.manager.call('updateSite', {
    id: company.site.id,
    requiredQualifications: ['Guard licence'],
    ...siteFields,
  });
  return company;
}

const requestShift = ({ manager, buildShift }, fields = {}) =>
  manager.request('createShift', buildShift(fields));

describe('a blocking rule', () => {
  it('rejects a guard without the required qualification', async () => {
    expect(await requestShift(await createCompanyRequiringLicence())).toMatchObject({
      status: 409,
      body: { code: 'qualification_missing', message: 'Guard licence is missing' },
    });
  });

  it('rejects a night shift that runs past the last valid day', async () => {
    const company = await createCompanyRequiringLicence();
    await addQualification(company, { validUntil: '2027-05-15' });

    expect(await requestShift(company)).toMatchObject({
      status: 409,
      body: { message: 'Guard licence ends 15 May' },
    });
  });

  it("evaluates validity in the site's time zone", async () => {
    const company = await createCompanyRequiringLicence({ timeZone: 'America/New_York' });
    await addQualification(company, { validUntil: '2027-05-15' });

    expect(await company.addShift()).toMatchObject({ state: 'assigned' });
  });

  it('matches a qualification that was typed in another spelling', async () => {
    const company = await createCompanyRequiringLicence();
    await addQualification(company, { name: 'guard  LICENCE' });

    expect(await company.addShift()).toMatchObject({ state: 'assigned' });
  });

  it('rejects a night shift that runs into approved time off', async () => {
    const company = await createTestCompany(server);
    await company.manager.call('grantTimeOff', {
      id: company.guard.id,
      fromDate: '2027-05-16',
      untilDate: '2027-05-16',
    });

    expect(await requestShift(company)).toMatchObject({ status: 409, body: { code: 'time_off' } });
  });

  it('ignores time off that is only requested', async () => {
    const { guard, addShift } = await createTestCompany(server);
    await guard.call('requestTimeOff', { fromDate: '2027-05-15', untilDate: '2027-05-16' });

    expect(await addShift()).toMatchObject({ state: 'assigned' });
  });

  it('rejects a shift that overlaps a draft', async () => {
    const company = await createTestCompany(server);
    await addDraft(company);

    expect(await requestShift(company)).toMatchObject({
      status: 409,
      body: { code: 'shift_overlap', message: 'Overlaps a draft shift' },
    });
  });

  it('allows new notes on a shift that breaks it', async () => {
    const { manager, site, addShift } = await createTestCompany(server);
    const { id } = await addShift();
    await manager.call('updateSite', { id: site.id, requiredQualifications: ['First aid'] });

    expect(await manager.call('updateShift', { id, notes: 'Gate B' })).toMatchObject({
      notes: 'Gate B',
    });
  });
});

describe('a warning', () => {
  const nextMorning = buildPeriod('2027-05-16', '10:00', '18:00');
  const shortRest = { code: 'short_rest', message: 'Only 8 h of rest before (minimum 11 h)' };

  async function createCompanyWithNightShift() {
    const company = await createTestCompany(server);
    return { ...company, nightShift: await company.addShift() };
  }

  it('is returned with the saved shift', async () => {
    const { addShift } = await createCompanyWithNightShift();

    expect(await addShift(nextMorning)).toMatchObject({ state: 'assigned', warnings: [shortRest] });
  });

  it('is recorded in the history', async () => {
    const { manager, addShift } = await createCompanyWithNightShift();

    const { id } = await addShift(nextMorning);

    const [entry] = await manager.call('listHistory', { recordId: id });
    expect(entry).toMatchObject({
      action: 'warned',
      actorName: 'Maria Keller',
      changes: [{ to: shortRest.message }],
    });
  });

  it("follows the company's limit", async () => {
    const { manager, addShift } = await createCompanyWithNightShift();
    await manager.call('updateCompany', { minRestHours: 8 });

    expect((await addShift(nextMorning)).warnings).toEqual([]);
  });

  it('prevents the save with stopOnWarnings', async () => {
    const company = await createCompanyWithNightShift();

    const result = await company.manager.call('changeRoster', {
      changes: [buildDraftCreation(company, nextMorning)],
      stopOnWarnings: true,
    });

    expect(result).toMatchObject({
      isSaved: false,
      warnings: [{ ...shortRest, subject: 'Amira Haddad, Sun 16 May' }],
    });
    expect(await listMayEntries(company)).toHaveLength(1);
  });

  it('is also listed on the neighbouring shift', async () => {
    const { manager, addShift, nightShift } = await createCompanyWithNightShift();
    await addShift(nextMorning);

    expect(await manager.call('listEntryObjections', { id: nightShift.id })).toMatchObject([
      { message: 'Only 8 h of rest after (minimum 11 h)' },
    ]);
  });

  it('does not count the old time of a moved shift', async () => {
    const { manager, nightShift } = await createCompanyWithNightShift();

    const { warnings } = await manager.call('updateShift', { id: nightShift.id, ...nextMorning });

    expect(warnings).toEqual([]);
  });

  it('counts the stored shifts of the whole week', async () => {
    const { addShift } = await createTestCompany(server);
    for (let day = 17; day <= 22; day++)
      await addShift(buildPeriod(`2027-05-${day}`, '00:00', '08:00'));

    const { warnings } = await addShift(buildPeriod('2027-05-23', '23:00', '07:00'));

    expect(warnings.map(({ message }) => message)).toEqual([
      '56 h in that week (limit 48 h)',
      '7 days in a row (limit 6)',
    ]);
  });
});
