import type { ImportKind, ImportSummary, PasswordSlip } from '@scheduling/domain/api/import-report';
import type { ImportRun } from '@scheduling/domain/api/imports';
import {
  addMilliseconds,
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_MINUTE,
} from '@scheduling/domain/time/calendar';

import { anyOf } from '../../db/expressions';
import type { CallerContext, Input, UploadContext } from '../../operation';

/** By then its temporary passwords have expired. */
const RESULT_LIFETIME_MS = 7 * MILLISECONDS_PER_DAY;
/** A save without progress for this long has ended with its process. */
const STALL_TIMEOUT_MS = 2 * MILLISECONDS_PER_MINUTE;

export type RunRecorder = ReturnType<typeof createRunRecorder>;

/** Progress is written outside the import's transaction, so that others can read it meanwhile. */
export function createRunRecorder(
  { services, caller, now }: UploadContext,
  id: string,
  kind: ImportKind,
) {
  const { database, clock, keyring } = services;
  const key = { id, startedBy: caller.userId };

  async function recordProgress(progress: number): Promise<void> {
    const state = { progress, updatedAt: clock.now().toISOString() };
    await database.runAsSystem(now, (db) =>
      db
        .insertInto('importRuns')
        .values({ ...key, ...state, kind, companyId: caller.companyId })
        .onConflict((conflict) =>
          conflict
            .columns(['startedBy', 'id'])
            .doUpdateSet(state)
            .where('importRuns.summary', 'is', null),
        )
        .execute(),
    );
  }

  /** Commits with the accounts themselves. A repeated request leaves the first one's result. */
  async function recordResult(
    { db }: CallerContext,
    summary: ImportSummary,
    slips: PasswordSlip[],
  ): Promise<void> {
    const passwords = slips.map(({ userId, temporaryPassword }) => [userId, temporaryPassword]);
    await db
      .updateTable('importRuns')
      .set({ progress: 1, summary, encryptedPasswords: keyring.encrypt(JSON.stringify(passwords)) })
      .where((eb) => eb.and(key))
      .where('summary', 'is', null)
      .execute();
  }

  /** Deletes this run if it has failed, and every expired one. */
  async function deleteObsoleteRuns(): Promise<void> {
    await database.runAsSystem(now, (db) =>
      db
        .deleteFrom('importRuns')
        .where((eb) =>
          eb.or([
            eb.and(key).and('summary', 'is', null),
            eb('updatedAt', '<', addMilliseconds(now, -RESULT_LIFETIME_MS)),
          ]),
        )
        .execute(),
    );
  }

  return { recordProgress, recordResult, deleteObsoleteRuns };
}

async function listSlips(
  { db, services }: CallerContext,
  encryptedPasswords: string,
): Promise<PasswordSlip[]> {
  const passwordByUser = new Map(
    JSON.parse(services.keyring.decrypt(encryptedPasswords)) as [string, string][],
  );
  const users = await db
    .selectFrom('users')
    .select(['id as userId', 'fullName', 'email'])
    .where('id', '=', anyOf([...passwordByUser.keys()]))
    .where((eb) => eb.and({ active: true, mustChangePassword: true }))
    .orderBy('fullName')
    .execute();
  return users.map((user) => ({
    ...user,
    temporaryPassword: passwordByUser.get(user.userId) ?? '',
  }));
}

export async function listImportRuns(context: CallerContext): Promise<ImportRun[]> {
  const { db, caller, now } = context;
  const runs = await db
    .selectFrom('importRuns')
    .select(['id', 'kind', 'progress', 'summary', 'encryptedPasswords'])
    .where('startedBy', '=', caller.userId)
    .where('updatedAt', '>', addMilliseconds(now, -RESULT_LIFETIME_MS))
    .where((eb) =>
      eb('summary', 'is not', null).or('updatedAt', '>', addMilliseconds(now, -STALL_TIMEOUT_MS)),
    )
    .orderBy('updatedAt')
    .$narrowType<Pick<ImportRun, 'kind' | 'summary'>>()
    .execute();
  return Promise.all(
    runs.map(async ({ encryptedPasswords, ...run }) => ({
      ...run,
      slips: encryptedPasswords ? await listSlips(context, encryptedPasswords) : [],
    })),
  );
}

export async function deleteImportRun(
  { db, caller }: CallerContext,
  { id }: Input<'deleteImportRun'>,
): Promise<void> {
  await db
    .deleteFrom('importRuns')
    .where((eb) => eb.and({ id, startedBy: caller.userId }))
    .where('summary', 'is not', null)
    .returning('id')
    .executeTakeFirstOrThrow();
}
