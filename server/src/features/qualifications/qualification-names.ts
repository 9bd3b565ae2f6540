import { sql } from 'kysely';

import { getNameKey } from '@scheduling/domain/qualifications/name-key';

import type { CallerContext } from '../../operation';

export async function listQualificationNames({ db, caller }: CallerContext): Promise<string[]> {
  const rows = await db
    .selectFrom('qualificationNames')
    .select('name')
    .where('companyId', '=', caller.companyId)
    // A mistyped name stops being suggested once nothing uses it.
    .where(({ exists, or, ref, selectFrom }) =>
      or([
        exists(
          selectFrom('sites')
            .where('companyId', '=', caller.companyId)
            .where(ref('qualificationNames.name'), '=', sql<string>`any(required_qualifications)`),
        ),
        exists(
          selectFrom('qualifications')
            .where('companyId', '=', caller.companyId)
            .whereRef('qualifications.name', '=', 'qualificationNames.name'),
        ),
      ]),
    )
    .orderBy('nameKey')
    .execute();
  return rows.map(({ name }) => name);
}

/** Returns the company's spelling of `name`. A name that is new to the company is stored as typed. */
export async function registerQualificationName(
  { db, caller }: CallerContext,
  name: string,
  warnDays?: number,
): Promise<string> {
  const key = { companyId: caller.companyId, nameKey: getNameKey(name) };
  await db
    .insertInto('qualificationNames')
    .values({ ...key, name })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if (warnDays !== undefined)
    await db
      .updateTable('qualificationNames')
      .set({ warnDays })
      .where((eb) => eb.and(key))
      .execute();
  const stored = await db
    .selectFrom('qualificationNames')
    .select('name')
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow();
  return stored.name;
}

/** Returns a function that gives the company's spelling of each of `names`. */
export async function registerQualificationNames(context: CallerContext, names: string[]) {
  const spellingByName = new Map<string, string>();
  for (const name of new Set(names))
    spellingByName.set(name, await registerQualificationName(context, name));
  return (name: string) => spellingByName.get(name) ?? name;
}
