import { sql } from 'kysely';

import type { AddressedNotification } from '@scheduling/domain/api/notifications';
import { describeExpiry } from '@scheduling/domain/credentials/expiry';
import {
  FINAL_WARNING_DAYS,
  getWarningDate,
  isWarningDue,
} from '@scheduling/domain/credentials/warnings';
import { type CalendarDate, countDaysBetween } from '@scheduling/domain/time/calendar';

import type { Services, Transaction } from '../../operation';
import { notifyUsers } from '../notifications/notify-users';

type Credential = Awaited<ReturnType<typeof listNearExpiry>>[number];
type Warning = Credential & { today: CalendarDate; daysLeft: number };

/** Runs every few minutes, because 08:00 comes at another time in each zone and servers go down. */
export function sendExpiryWarnings({
  database,
  clock,
}: Pick<Services, 'database' | 'clock'>): Promise<void> {
  const now = clock.now();
  return database.runAsSystem(now, async (db) => {
    // A second process waits here, and then finds these warnings recorded.
    await sql`select pg_advisory_xact_lock(hashtext('expiry-warnings'))`.execute(db);
    const warnings = selectDueWarnings(await listNearExpiry({ db, now }), now);

    await recordWarnings({ db, now }, warnings);
    await notifyUsers({ db, now }, buildNotifications(warnings), { isBulk: true });
  });
}

function listNearExpiry({ db, now }: Transaction) {
  // One day more than in UTC covers the zones that are ahead of it.
  const lastDate = sql<string>`${now.toISOString()}::date + 1 + greatest(credential.warn_days, ${FINAL_WARNING_DAYS})`;
  return db
    .selectFrom('datedCredentials as credential')
    .innerJoin('users', 'users.id', 'credential.userId')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .leftJoin('expiryWarnings as warning', (join) =>
      join
        .onRef('warning.credentialId', '=', 'credential.id')
        .onRef('warning.kind', '=', 'credential.kind')
        .onRef('warning.expiresOn', '=', 'credential.expiresOn'),
    )
    .selectAll('credential')
    .select(({ fn }) => [
      'warning.daysLeft as warnedDaysLeft',
      fn.coalesce('users.timeZone', 'companies.timeZone').as('zone'),
    ])
    .where('active', '=', true)
    .where('credential.expiresOn', '<=', lastDate)
    .where((eb) => eb('warning.daysLeft', 'is', null).or('warning.daysLeft', '>=', 0))
    .execute();
}

function selectDueWarnings(credentials: Credential[], now: Date): Warning[] {
  const zones = new Set(credentials.map(({ zone }) => zone));
  const dateByZone = new Map([...zones].map((zone) => [zone, getWarningDate(now, zone)]));
  return credentials.flatMap((credential) => {
    const today = dateByZone.get(credential.zone);
    if (!today) return [];
    const warning = {
      ...credential,
      today,
      daysLeft: countDaysBetween(today, credential.expiresOn),
    };
    return isWarningDue(warning) ? [warning] : [];
  });
}

async function recordWarnings({ db }: Transaction, warnings: Warning[]): Promise<void> {
  const rows = warnings.map(({ id, kind, expiresOn, daysLeft }) => ({
    id,
    kind,
    expiresOn,
    daysLeft,
  }));
  await sql`insert into expiry_warnings (credential_id, kind, expires_on, days_left)
    select * from json_to_recordset(${JSON.stringify(rows)})
      as warning(id uuid, kind text, "expiresOn" date, "daysLeft" integer)
    on conflict (credential_id, kind, expires_on) do update set days_left = excluded.days_left`.execute(
    db,
  );
}

function buildNotifications(warnings: Warning[]): AddressedNotification[] {
  // Formatting a date is slow, and many warnings share one.
  const bodyByExpiry = new Map<string, string>();
  return warnings.map(({ id, kind, userId, name, today, daysLeft, expiresOn, warnDays }) => {
    const expiryKey = `${today} ${expiresOn} ${warnDays}`;
    const body = bodyByExpiry.get(expiryKey) ?? describeExpiry({ expiresOn, warnDays }, today);
    bodyByExpiry.set(expiryKey, body);
    return {
      userId,
      title: daysLeft < 0 ? `${name} has expired` : `${name} expires soon`,
      body,
      data: kind === 'document' ? { documentId: id } : { qualificationId: id },
    };
  });
}
