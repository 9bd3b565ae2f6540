import { expect, it } from 'vitest';

import { toCsv } from '../support/imports';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

it("tells a guard with a shift there about a site's new address", async () => {
  const { manager, guard, addShift } = await createTestCompany(server);
  await addShift();

  await manager.call('importSites', {
    fileContent: toCsv('Name,Address', 'Harbour Gate,Hafenweg 2'),
  });

  expect(await guard.call('listNotifications')).toContainEqual(
    expect.objectContaining({ title: 'New address for Harbour Gate', body: 'Hafenweg 2' }),
  );
});
