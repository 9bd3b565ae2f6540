import { expect, it } from 'vitest';

import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

it('lists for a guard only the sites of their shifts', async () => {
  const { guard, site, addSite, addShift } = await createTestCompany(server);
  await Promise.all([addSite({ name: 'Depot' }), addShift()]);

  expect(await guard.call('listSites')).toEqual([site]);
});

it('edits only the fields sent', async () => {
  const { manager, site } = await createTestCompany(server);

  expect(await manager.call('updateSite', { id: site.id, lat: 0 })).toEqual({ ...site, lat: 0 });
});

it('pages through equal names without gaps or duplicates', async () => {
  const { manager, addSite } = await createTestCompany(server);
  await Promise.all([addSite(), addSite(), addSite()]);

  const firstPage = await manager.request('listSites', { limit: 2 });
  const lastPage = await manager.request('listSites', {
    limit: 2,
    cursor: firstPage.headers.get('next-cursor'),
  });

  expect([...firstPage.body, ...lastPage.body]).toEqual(await manager.call('listSites'));
  expect(lastPage.headers.get('next-cursor')).toBeNull();
});

it('rejects a malformed cursor', async () => {
  const { manager } = await createTestCompany(server);

  expect((await manager.request('listSites', { cursor: 'abc' })).body.fields).toHaveProperty(
    'cursor',
  );
});
