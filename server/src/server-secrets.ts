import type { Services } from './operation';
import { StartupError } from './startup-error';

/** Returns the stored secret `name`. The first process to ask stores `initialValue`. */
export async function loadServerSecret(
  { database, keyring, clock }: Pick<Services, 'database' | 'keyring' | 'clock'>,
  name: string,
  initialValue: string,
): Promise<string> {
  const { encryptedValue } = await database.runAsSystem(clock.now(), (db) =>
    db
      .insertInto('serverSecrets')
      .values({ name, encryptedValue: keyring.encrypt(initialValue) })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
      .returning('encryptedValue')
      .executeTakeFirstOrThrow(),
  );
  try {
    return keyring.decrypt(encryptedValue);
  } catch {
    throw new StartupError('APP_SECRET is not the secret that this database was set up with.');
  }
}
