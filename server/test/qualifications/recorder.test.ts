import { expect, it } from 'vitest';

import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

it('names the manager who corrected the dates as their recorder', async () => {
  const { manager, guard, addUser } = await createTestCompany(server);
  const otherManager = await addUser({ role: 'manager' });
  const { id } = await manager.call('addQualification', {
    id: guard.id,
    name: 'First aid',
    grantedOn: '2027-01-01',
  });

  const qualification = await otherManager.call('updateQualification', {
    id,
    validUntil: '2029-01-01',
  });

  expect(qualification.recordedBy).toBe(otherManager.id);
});
