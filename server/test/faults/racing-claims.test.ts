import { DateTime } from 'luxon';
import { expect } from 'vitest';

import { buildCallOut, setReadyForDuty } from '../support/offers';

import { it as base } from './support/fixtures';
import { buildFuturePeriod } from './support/future-period';

const GUARD_COUNT = 50;

const it = base.extend({
  /** Its `guards` are connected alternately to two server processes. */
  company: async ({ startServer, createCompany }, provide) => {
    const servers = await Promise.all([startServer(), startServer()]);
    const company = await createCompany(servers[0]);
    const users = await Promise.all(Array.from({ length: GUARD_COUNT }, () => company.addUser()));
    await provide({
      ...company,
      guards: users.map((user, index) => servers[index % 2].connectAs(user)),
    });
  },
});

async function expectWinnerCount(postgres, requests, expectedCount: number) {
  const refusals = (await Promise.all(requests)).filter(({ status }) => status !== 200);
  expect(refusals.map(({ body }) => body.code)).toEqual(
    Array(GUARD_COUNT - expectedCount).fill('offer_taken'),
  );
  expect(await postgres.query('select state from shifts')).toEqual(
    Array(expectedCount).fill({ state: 'confirmed' }),
  );
}

it('gives a vacancy to one of 50 simultaneous claims', async ({ company, postgres }) => {
  const { manager, site, guards } = company;
  const { id } = await manager.call('createVacancy', { siteId: site.id, ...buildFuturePeriod() });
  await manager.call('offerVacancy', { id });

  const requests = guards.map((guard) => guard.request('claimVacancy', { id }));

  await expectWinnerCount(postgres, requests, 1);
});

it('gives a call-out of four to four of 50 simultaneous answers', async ({ company, postgres }) => {
  const { manager, guards } = company;
  await setReadyForDuty(guards);
  const endAt = DateTime.utc().startOf('hour').plus({ hours: 4 }).toISO();
  const { id } = await manager.call('startCallOut', buildCallOut(company, { headcount: 4, endAt }));

  const requests = guards.map((guard) =>
    guard.request('answerOffer', { id, answer: 'accepted', minutesToArrival: 10 }),
  );

  await expectWinnerCount(postgres, requests, 4);
});
