import { expect, it } from 'vitest';

import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

it.each([
  ['guardId', '7'],
  ['role', 'manager'],
])('rejects %s and changes nothing', async (field, value) => {
  const { guard } = await createTestCompany(server);

  const response = await guard.request('updateProfile', { phone: '040 123456', [field]: value });

  expect(response).toMatchObject({
    status: 422,
    body: { fields: { [field]: 'This field cannot be set here' } },
  });
  expect(await guard.call('getProfile')).toMatchObject({
    phone: '',
    guardId: '0042',
    role: 'employee',
  });
});

it('shows the manager the duty status and when it last changed', async () => {
  const { manager, guard } = await createTestCompany(server);
  for (const instant of ['2027-05-10T08:00:00Z', '2027-05-10T09:00:00Z']) {
    server.clock.set(instant);
    await guard.call('updateProfile', { dutyStatus: 'ready' });
  }

  expect(await manager.call('getUser', { id: guard.id })).toMatchObject({
    dutyStatus: 'ready',
    dutyStatusSince: '2027-05-10T08:00:00+00:00',
  });
});

it("accepts a phone number copied from a phone's contacts", async () => {
  const { guard } = await createTestCompany(server);

  const profile = await guard.call('updateProfile', {
    phone: '\u202A+1\u00A0(202)\u00A0555\u20110142\u202C',
  });

  expect(profile.phone).toBe('+1 (202) 555-0142');
});
