import { randomUUID } from 'node:crypto';

import { MILLISECONDS_PER_MINUTE } from '@scheduling/domain/time/calendar';
import { insertRows } from '@scheduling/server/src/db/expressions';
import { updateSecrets } from '@scheduling/server/src/features/auth/accounts';
import { hashPassword } from '@scheduling/server/src/features/auth/passwords';
import { insertAccount } from '@scheduling/server/src/features/users/insert-account';
import type { CallerContext } from '@scheduling/server/src/operation';

import { DEMO_PASSWORD, DEMO_TOTP_SECRET, demoAccounts, NEW_HIRE_PASSWORD } from './accounts';

// Every name and number is made up.
const OTHER_GUARD_NAMES = `Jonas Brandt, Elif Yilmaz, Kwame Mensah, Sofia Rossi, Piotr Nowak, Lena Vogel,
  Mateo Alvarez, Hanna Lindqvist, Omar Farouk, Greta Sommer, Daniel Okafor, Ivana Petrovic, Tom Jansen,
  Mei Tanaka, Lukas Berger, Fatima Noor, Erik Holm, Clara Dubois, Samir Aziz, Nina Kowalski, Ben Carter,
  Aylin Demir, Viktor Marin, Paula Stein, Idris Bello, Marta Silva, Felix Roth, Yara Nasser, Anton Weiss`;

function listGuardAccounts() {
  const others = OTHER_GUARD_NAMES.split(/,\s+/).map((fullName) => ({
    fullName,
    email: `${fullName.toLowerCase().replace(' ', '.')}@demo.test`,
  }));
  return [demoAccounts.guard, ...others];
}

/** Returns the guards' ids. The first is the demo guard's. */
export async function seedPeople(context: CallerContext): Promise<string[]> {
  const { db, now, caller, services } = context;
  const { companyId } = caller;
  const enrolled = { mfaMethod: 'totp', mustChangePassword: false } as const;
  const secrets = {
    passwordHash: await hashPassword(DEMO_PASSWORD),
    temporaryPasswordExpiresAt: null,
    encryptedTotpSecret: services.keyring.encrypt(DEMO_TOTP_SECRET),
  };

  await db.updateTable('users').set(enrolled).where('id', '=', caller.userId).execute();
  await updateSecrets(db, caller.userId, secrets);

  const guards = listGuardAccounts().map((account, index) => ({
    id: randomUUID(),
    companyId,
    ...account,
    ...enrolled,
    guardId: `0${41200 + index * 37}`,
    phone: `+49 40 66969 ${100 + index}`,
    address: `Lindenweg ${index + 3}, 22041 Hamburg`,
    dutyStatus: index % 3 === 2 ? ('off' as const) : ('ready' as const),
    dutyStatusSince: new Date(
      now.getTime() - (index + 1) * 47 * MILLISECONDS_PER_MINUTE,
    ).toISOString(),
    createdAt: now.toISOString(),
  }));
  await insertRows(db, 'users', guards);
  await insertRows(
    db,
    'userSecrets',
    guards.map(({ id }) => ({ userId: id, ...secrets })),
  );

  const newHire = await insertAccount(context, {
    companyId,
    ...demoAccounts.newHire,
    guardId: '042911',
  });
  await updateSecrets(db, newHire.userId, { passwordHash: await hashPassword(NEW_HIRE_PASSWORD) });
  return guards.map(({ id }) => id);
}
