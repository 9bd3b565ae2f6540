import { expect, it } from 'vitest';

import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

it('starts with warnDays 30', async () => {
  const { guard } = await createTestCompany(server);

  expect((await guard.call('getCompany')).warnDays).toBe(30);
});

it('saves warnDays and the time zone', async () => {
  const { manager, guard } = await createTestCompany(server);
  const settings = { warnDays: 45, timeZone: 'Europe/London' };

  await manager.call('updateCompany', settings);

  expect(await guard.call('getCompany')).toMatchObject(settings);
});

it.each([{ warnDays: -1 }, { warnDays: 366 }, { warnDays: 1.5 }, { timeZone: 'Europe/Hamburg' }])(
  'refuses %j',
  async (settings) => {
    const { manager } = await createTestCompany(server);

    expect((await manager.request('updateCompany', settings)).status).toBe(422);
  },
);
