import { sql } from 'kysely';

import { createCompany } from '@scheduling/server/src/features/company/create-company';
import type { Services } from '@scheduling/server/src/operation';

import { demoAccounts } from './accounts';
import { seedCredentials } from './credentials';
import { seedEvents } from './events';
import { seedPeople } from './people';
import { seedShifts } from './shifts';
import { seedSites } from './sites';

/** Fills an empty database with a company dated around today, by default in this machine's time zone. */
export function seedDemoCompany(
  services: Services,
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
): Promise<void> {
  const now = services.clock.now();

  return services.database.runAsSystem(now, async (db) => {
    // The demo's passwords are public, so it never joins a database that holds any company.
    if (await db.selectFrom('companies').select('id').limit(1).executeTakeFirst()) return;

    const { fullName: managerName, email: managerEmail } = demoAccounts.manager;
    const { companyId, userId } = await createCompany(
      { db, now },
      { name: 'Hanse Security', timeZone, managerName, managerEmail },
    );
    const context = {
      db,
      now,
      services,
      caller: { companyId, userId, role: 'manager', sessionId: '' },
    } as const;

    // The history names the manager as the author of everything below.
    await sql`select set_config('app.user_id', ${userId}, true)`.execute(db);
    const guardIds = await seedPeople(context);
    await seedCredentials(context, guardIds);
    await seedShifts(context, guardIds, await seedSites(context));
    await seedEvents(context, guardIds);
  });
}
