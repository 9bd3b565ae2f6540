import { buildPeriod } from '../../../domain/test/support/periods';
import { createApiClient } from '../../../server/test/support/api-client';

async function callControlServer(path: string) {
  const response = await fetch(process.env.BACKEND_CONTROL_URL + path, { method: 'POST' });
  return response.json();
}

/** A new company with a manager, the guard Amira Haddad and the site Harbour Gate. */
export async function createCompany() {
  const { origin, site, ...company } = await callControlServer('/company');
  const manager = { ...company.manager, ...createApiClient(origin, company.manager.token) };
  const guard = { ...company.guard, ...createApiClient(origin, company.guard.token) };

  /** Assigns the guard 18:00–02:00 on `date`. */
  function addShift(date: string) {
    const period = buildPeriod(date, '18:00', '02:00');
    return manager.call('createShift', { userId: guard.id, siteId: site.id, ...period });
  }

  return { origin, manager, guard, site, addShift };
}

export async function listPushes(pushToken: string) {
  return (await callControlServer('/pushes')).filter(({ to }) => to === pushToken);
}

export async function listPushTokens(userId: string) {
  const rows = await callControlServer('/push-tokens');
  return rows.filter((row) => row.userId === userId).map(({ token }) => token);
}
