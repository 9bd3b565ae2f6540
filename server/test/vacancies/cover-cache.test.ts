import fc from 'fast-check';
import { expect, it } from 'vitest';

import { NEXT_CURSOR_HEADER } from '@scheduling/domain/api/paging';

import { buildPeriod } from '../../../domain/test/support/periods';
import { invalidateCoverCache } from '../../src/features/vacancies/cover-cache';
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
const DAILY_NEED = { weekdays: [1, 2, 3, 4, 5, 6, 7], fromDate: '2027-05-01', untilDate: null };
const mondayShift = buildPeriod('2027-05-17', '08:00', '16:00');

const toKeys = (vacancies) =>
  vacancies
    .map(({ id, startAt, endAt }) => `${id} ${Date.parse(startAt)} ${Date.parse(endAt)}`)
    .sort();

const listCachedKeys = async ({ manager }) =>
  toKeys(await manager.call('listVacancies', MAY_INSTANTS));

/** The board's site rows do not use the cache. */
async function listComputedKeys({ manager }, dates = MAY_DATES) {
  const rows = await manager.call('listBoardRows', { ...dates, by: 'site' });
  return toKeys(rows.flatMap(({ vacancies }) => vacancies));
}

/** Three posts on Saturday, of which a shift and a draft fill two, and a one-off post on Monday. */
async function createPlannedCompany() {
  const company = await createTestCompany(server);
  return {
    ...company,
    need: await addNeed(company, { headcount: 3 }),
    shift: await company.addShift(),
    draft: await addDraft(company, { userId: (await company.addUser()).id }),
    oneOff: await company.manager.call('createVacancy', {
      siteId: company.site.id,
      ...mondayShift,
    }),
    otherSite: await company.addSite({ name: 'Depot' }),
  };
}

it.each([
  ['a new shift', 'createShift', ({ buildShift }) => buildShift(mondayShift)],
  ["a shift's new time", 'updateShift', ({ shift }) => ({ id: shift.id, ...mondayShift })],
  [
    "a shift's new site",
    'updateShift',
    ({ shift, otherSite }) => ({ id: shift.id, siteId: otherSite.id }),
  ],
  ['a cancellation', 'cancelShift', ({ shift }) => ({ id: shift.id })],
  [
    'a new draft',
    'changeRoster',
    (company) => ({ changes: [buildDraftCreation(company, mondayShift)] }),
  ],
  [
    'a moved draft',
    'changeRoster',
    ({ draft }) => ({ changes: [buildUpdate(draft, mondayShift)] }),
  ],
  ['a discarded draft', 'discardDrafts', () => MAY_DATES],
  ['a new need', 'addCoverNeed', ({ otherSite }) => ({ id: otherSite.id, ...SATURDAY_NEED })],
  ['a changed need', 'replaceCoverNeed', ({ need }) => ({ id: need.id, ...SATURDAY_NEED })],
  ['a deleted need', 'deleteCoverNeed', ({ need }) => ({ id: need.id })],
  ['a new one-off post', 'createVacancy', ({ site }) => ({ siteId: site.id, ...mondayShift })],
  ['a deleted one-off post', 'deleteVacancy', ({ oneOff }) => ({ id: oneOff.id })],
  ['a disabled guard', 'updateUser', ({ guard }) => ({ id: guard.id, active: false })],
  [
    "a site's new time zone",
    'updateSite',
    ({ site }) => ({ id: site.id, timeZone: 'Europe/London' }),
  ],
  ["the company's new time zone", 'updateCompany', () => ({ timeZone: 'Europe/London' })],
])('reflects %s', async (_description, operationName, buildInput) => {
  const company = await createPlannedCompany();
  const keysBefore = await listCachedKeys(company);

  await company.manager.call(operationName, buildInput(company));

  const keysAfter = await listCachedKeys(company);
  expect(keysAfter).not.toEqual(keysBefore);
  expect(keysAfter).toEqual(await listComputedKeys(company));
});

it('reflects a write that commits after a read has filled the cache', async () => {
  const company = await createPlannedCompany();

  await server.services.database.runAsSystem(server.clock.now(), async (db) => {
    await db.deleteFrom('drafts').where('id', '=', company.draft.id).execute();
    expect(await listCachedKeys(company)).toHaveLength(2);
  });

  expect(await listCachedKeys(company)).toHaveLength(3);
});

it('stores each vacancy once when reads race', async () => {
  const company = await createPlannedCompany();

  const results = await Promise.all(Array.from({ length: 6 }, () => listCachedKeys(company)));

  expect(results).toEqual(Array(6).fill(await listComputedKeys(company)));
});

it('is computed again after invalidateCoverCache', async () => {
  const company = await createPlannedCompany();
  const expected = await listCachedKeys(company);
  await server.queryAsSystem('delete from cached_vacancies');

  await server.services.database.runAsSystem(server.clock.now(), invalidateCoverCache);

  expect(await listCachedKeys(company)).toEqual(expected);
});

it('counts the computed vacancies after any sequence of writes and overlapping reads', async () => {
  const company = await createTestCompany(server);
  await addNeed(company, DAILY_NEED);
  const date = fc.integer({ min: 10, max: 24 }).map((day) => `2027-05-${day}`);
  const time = fc.constantFrom('02:00', '18:00', '20:00', '00:00');
  const period = fc.option(fc.tuple(date, time, time), { freq: 2 });

  await fc.assert(
    fc.asyncProperty(period, date, date, async (newPeriod, ...ends) => {
      const [fromDate, untilDate] = ends.sort();
      // An overlap is refused, which is a valid step too.
      if (newPeriod)
        await company.manager.request('createShift', company.buildShift(buildPeriod(...newPeriod)));

      const { days } = await company.manager.call('getBoardSummary', { fromDate, untilDate });

      const vacancyCount = days.reduce((total, day) => total + day.vacancyCount, 0);
      expect(await listComputedKeys(company, { fromDate, untilDate })).toHaveLength(vacancyCount);
    }),
    { numRuns: 40 },
  );
});

it('pages through a year without losing or repeating a vacancy', async () => {
  const company = await createTestCompany(server);
  await addNeed(company, DAILY_NEED);
  const year = { from: '2027-05-01T00:00+02:00', to: '2028-05-01T00:00+02:00' };

  const ids = [];
  let cursor;
  do {
    const page = await company.manager.request('listVacancies', { ...year, limit: 30, cursor });
    ids.push(...page.body.map(({ id }) => id));
    cursor = page.headers.get(NEXT_CURSOR_HEADER);
  } while (cursor);

  expect([ids.length, new Set(ids).size]).toEqual([366, 366]);
});
