import { expect, it } from 'vitest';

import { buildPeriod } from '../../../domain/test/support/periods';
import { registerDevice } from '../support/devices';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

it.each([
  [{ address: 'Hafenweg 2' }, [{ title: 'New address for Harbour Gate', body: 'Hafenweg 2' }]],
  [{ name: 'Harbour Gate West' }, []],
])(
  'editing a site with %o pushes %o to a guard with two shifts there',
  async (changes, expectedPushes) => {
    const { manager, guard, site, addShift } = await createTestCompany(server);
    await addShift();
    await addShift(buildPeriod('2027-05-20', '08:00', '16:00'));
    const device = await registerDevice(server, guard);

    await manager.call('updateSite', { id: site.id, ...changes });

    expect(await device.listPushes()).toMatchObject(expectedPushes);
  },
);
