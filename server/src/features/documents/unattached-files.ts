import type { Document } from '@scheduling/domain/api/documents';
import { MILLISECONDS_PER_DAY } from '@scheduling/domain/time/calendar';

import { type Caller, withSystemAccess } from '../../db/database';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { Services, Transaction } from '../../operation';

export type MeasuredFile = Pick<Document, 'mimeType' | 'sizeBytes'>;

export function getFileKey(
  { companyId, userId }: Pick<Caller, 'companyId' | 'userId'>,
  documentId: string,
): string {
  return `company/${companyId}/user/${userId}/${documentId}`;
}

async function upsertFile(
  { db }: Transaction,
  fileKey: string,
  deleteAfter: Date,
  file?: MeasuredFile,
): Promise<void> {
  const row = {
    fileKey,
    deleteAfter: deleteAfter.toISOString(),
    mimeType: null,
    sizeBytes: null,
    ...file,
  };
  await withSystemAccess(db, () =>
    db
      .insertInto('unattachedFiles')
      .values(row)
      .onConflict((conflict) => conflict.column('fileKey').doUpdateSet(row))
      .execute(),
  );
}

/** Records, and locks, a file that is deleted after a day unless a document takes it. */
export function recordUnattachedFile(
  transaction: Transaction,
  fileKey: string,
  file?: MeasuredFile,
): Promise<void> {
  return upsertFile(
    transaction,
    fileKey,
    new Date(transaction.now.getTime() + MILLISECONDS_PER_DAY),
    file,
  );
}

/** Hands a complete upload over to a document. */
export function takeUnattachedFile(
  { db }: Transaction,
  fileKey: string,
): Promise<MeasuredFile | undefined> {
  return withSystemAccess(db, () =>
    db
      .deleteFrom('unattachedFiles')
      .where('fileKey', '=', fileKey)
      .where('sizeBytes', 'is not', null)
      .returning(['mimeType', 'sizeBytes'])
      .$castTo<MeasuredFile>()
      .executeTakeFirst(),
  );
}

/** The file goes only after the transaction commits, so no row is ever left without its file. */
export async function scheduleFileDeletion(
  transaction: Transaction,
  fileKey: string,
): Promise<void> {
  await upsertFile(transaction, fileKey, transaction.now);
  await enqueueJob(transaction.db, 'deleteUnattachedFiles');
}

export function deleteUnattachedFiles({
  database,
  clock,
  files,
}: Pick<Services, 'database' | 'clock' | 'files'>): Promise<void> {
  const now = clock.now();
  return database.runAsSystem(now, async (db) => {
    const dueFiles = await db
      .deleteFrom('unattachedFiles')
      .where('deleteAfter', '<=', now.toISOString())
      .returning('fileKey')
      .execute();
    for (const { fileKey } of dueFiles) {
      // An upload that raced its own document's creation leaves a row for an attached file.
      const document = await db
        .selectFrom('documents')
        .select('id')
        .where('fileKey', '=', fileKey)
        .executeTakeFirst();
      if (!document) await files.delete(fileKey);
    }
  });
}
