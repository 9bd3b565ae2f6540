import { finished, PassThrough } from 'node:stream';

import { sql } from 'kysely';
import { ZipFile } from 'yazl';

import { getFileExtension } from '@scheduling/domain/api/documents';

import { withSystemAccess } from '../../db/database';
import type { Db } from '../../db/transaction-driver';
import type { CallerContext, Download } from '../../operation';
import { reportServerError } from '../crashes/report-error';

import { PERSONAL_TABLES } from './personal-tables';

async function collectRecords(db: Db, userId: string): Promise<Record<string, unknown>> {
  const records: Record<string, unknown> = {
    profile: await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(),
  };
  for (const table of [...PERSONAL_TABLES, 'offers', 'shifts', 'deletionRequests'] as const) {
    records[table] = await db.selectFrom(table).selectAll().where('userId', '=', userId).execute();
  }
  records.history = await db
    .selectFrom('history')
    .selectAll()
    .where('userId', '=', userId)
    // The entry of a reassignment holds the previous guard's id and notes.
    .where(sql`changes -> 'user_id' ->> 0`, 'is', null)
    .execute();
  return records;
}

export async function exportOwnData({ db, caller, services }: CallerContext): Promise<Download> {
  const documents = await db
    .selectFrom('documents')
    .select(['id', 'fileKey', 'mimeType'])
    .where('userId', '=', caller.userId)
    .execute();
  const records = await withSystemAccess(db, () => collectRecords(db, caller.userId));

  const zip = new ZipFile();
  const content = zip.outputStream.pipe(new PassThrough());
  zip.on('error', (error: Error) => {
    // The response has usually started by now, so the HTTP error handler does not see this.
    reportServerError(services, error, 'exportOwnData', caller.userId);
    content.destroy(error);
  });
  const abortZip = (error: unknown) => zip.emit('error', error);
  zip.addBuffer(Buffer.from(JSON.stringify(records, null, 2)), 'data.json');
  for (const { id, fileKey, mimeType } of documents) {
    const name = `documents/${id}.${getFileExtension(mimeType)}`;
    zip.addReadStreamLazy(name, { compress: false }, (provideStream) => {
      services.files.read(fileKey).then((stream) => {
        // yazl neither handles a source's errors nor closes it when the client disconnects.
        const removeListeners = finished(content, () => stream.destroy());
        stream.on('error', abortZip).on('close', removeListeners);
        provideStream(null, stream);
      }, abortZip);
    });
  }
  zip.end();
  return { fileName: 'my-data.zip', mimeType: 'application/zip', content };
}
