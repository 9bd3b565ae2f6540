import { sql } from 'kysely';

import type { Db } from '../db/transaction-driver';
import { notifyUsers } from '../features/notifications/notify-users';
import { createKeyring } from '../keyring';
import type { Transaction } from '../operation';
import { loadEnvironment, readSettings } from '../settings';
import { StartupError } from '../startup-error';

/** Every column that holds the output of `Keyring.encrypt`. */
export const ENCRYPTED_COLUMNS = [
  { table: 'import_runs', column: 'encrypted_passwords' },
  { table: 'server_secrets', column: 'encrypted_value' },
  { table: 'user_secrets', column: 'encrypted_totp_secret' },
];

type Reencrypt = (ciphertext: string) => string;

/** Both secrets come from the environment, because other users can read a process's arguments. */
export async function runRotateSecret(transaction: Transaction): Promise<string> {
  const environment = loadEnvironment();
  const { APP_SECRET } = readSettings(environment);
  const { OLD_APP_SECRET } = environment;
  if (!OLD_APP_SECRET || OLD_APP_SECRET === APP_SECRET) {
    throw new StartupError('Set OLD_APP_SECRET to the current secret and APP_SECRET to a new one.');
  }

  await reencryptColumns(transaction.db, createReencrypt(OLD_APP_SECRET, APP_SECRET));
  await expireSessions(transaction);
  await revokeCalendarLinks(transaction);
  return 'The database now needs the new APP_SECRET. Everybody must sign in again.';
}

function createReencrypt(oldSecret: string, newSecret: string): Reencrypt {
  const oldKeyring = createKeyring(oldSecret);
  const newKeyring = createKeyring(newSecret);
  return (ciphertext) => {
    try {
      return newKeyring.encrypt(oldKeyring.decrypt(ciphertext));
    } catch {
      throw new StartupError('OLD_APP_SECRET does not decrypt this database. Nothing was changed.');
    }
  };
}

async function reencryptColumns(db: Db, reencrypt: Reencrypt): Promise<void> {
  for (const names of ENCRYPTED_COLUMNS) {
    const table = sql.table(names.table);
    const column = sql.ref(names.column);
    const { rows } = await sql<{ value: string }>`select ${column} as value from ${table}
      where ${column} is not null for update`.execute(db);
    const oldValues = rows.map(({ value }) => value);
    await sql`update ${table} set ${column} = new_value
      from unnest(${oldValues}::text[], ${oldValues.map(reencrypt)}::text[]) as pair (old_value, new_value)
      where ${column} = old_value`.execute(db);
  }
}

/** Expired, not deleted, so that each device still gets the pushes that ask it to sign in. */
async function expireSessions({ db, now }: Transaction): Promise<void> {
  await db.updateTable('sessions').set({ expiresAt: now.toISOString() }).execute();
}

/** Only a keyed hash of each link is stored, and a calendar may not show that its feed ended. */
async function revokeCalendarLinks(transaction: Transaction): Promise<void> {
  const links = await transaction.db.deleteFrom('calendarLinks').returning('userId').execute();
  const notifications = links.map(({ userId }) => ({
    userId,
    title: 'Your calendar link has stopped working',
    body: 'Create a new one under Profile, Calendar link.',
    data: {},
  }));
  await notifyUsers(transaction, notifications, { isBulk: true });
}
