import { randomUUID } from 'node:crypto';

import { buildPeriod } from '../../../domain/test/support/periods';
import { createApiClient } from '../../../server/test/support/api-client';

import { PDF_CONTENT } from './device';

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

  /** Uploads a document as the guard. */
  async function addDocument(fields = {}) {
    const id = randomUUID();
    await guard.call('uploadDocumentFile', { id, fileContent: Buffer.from(PDF_CONTENT) });
    return guard.call('createDocument', { id, type: 'training', title: 'First aid', ...fields });
  }

  return { origin, manager, guard, site, addShift, addDocument };
}

export async function listPushes(pushToken: string) {
  return (await callControlServer('/pushes')).filter(({ to }) => to === pushToken);
}

export async function listPushTokens(userId: string) {
  const rows = await callControlServer('/push-tokens');
  return rows.filter((row) => row.userId === userId).map(({ token }) => token);
}
