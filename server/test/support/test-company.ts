import { randomUUID } from 'node:crypto';

import { startSession } from '../../src/features/auth/sessions';
import { createCompany } from '../../src/features/company/create-company';
import type { Services } from '../../src/operation';

import { createApiClient } from './api-client';

export interface Backend {
  origin: string;
  services: Pick<Services, 'database' | 'keyring' | 'clock'>;
}

export const createEmail = () => `${randomUUID()}@example.test`;

/** Starts a session without the sign-in steps, which have their own tests. */
export async function signInDirectly({ origin, services }: Backend, userId: string) {
  const now = services.clock.now();
  const context = {
    services,
    now,
    client: { deviceName: 'Android app', setSessionCookie: () => undefined },
  };
  const session = await services.database.runAsSystem(now, (db) =>
    startSession(context, db, userId),
  );
  return { ...session.user, ...createApiClient(origin, session.token), session };
}

/** A new company in Europe/Berlin with a signed-in manager, one signed-in guard and one site. */
export async function createTestCompany(backend: Backend, { timeZone = 'Europe/Berlin' } = {}) {
  const now = backend.services.clock.now();
  const details = {
    name: 'Hanse Security',
    timeZone,
    managerName: 'Maria Keller',
    managerEmail: createEmail(),
  };
  const { companyId, userId } = await backend.services.database.runAsSystem(now, (db) =>
    createCompany({ db, now }, details),
  );
  const manager = await signInDirectly(backend, userId);

  async function addUser(fields = {}) {
    const { user } = await manager.call('createUser', {
      email: createEmail(),
      fullName: 'Jonas Brandt',
      ...fields,
    });
    return signInDirectly(backend, user.id);
  }

  function addSite(fields = {}) {
    const harbourGate = {
      name: 'Harbour Gate',
      address: 'Am Sandtorkai 1, Hamburg',
      lat: 53.5413,
      lng: 9.9845,
    };
    return manager.call('createSite', { ...harbourGate, ...fields });
  }

  const guard = await addUser({ fullName: 'Amira Haddad', guardId: '0042' });
  const site = await addSite();

  /** The input of `createShift` for the guard at the site, on Sat 15 May 18:00–02:00. */
  function buildShift(fields = {}) {
    const period = { startAt: '2027-05-15T18:00+02:00', endAt: '2027-05-16T02:00+02:00' };
    return { userId: guard.id, siteId: site.id, ...period, ...fields };
  }

  const addShift = (fields = {}) => manager.call('createShift', buildShift(fields));

  return { companyId, manager, guard, site, addUser, addSite, buildShift, addShift };
}
