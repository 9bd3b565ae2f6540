import { Readable } from 'node:stream';

import { ZipFile } from 'yazl';

import { getFileExtension } from '@scheduling/domain/api/documents';

import { withSystemAccess } from '../../db/database';
import type { Db } from '../../db/transaction-driver';
import type { CallerContext, Download } from '../../operation';
import { PERSONAL_TABLES } from './personal-tables';

async function collectRecords(db: Db, userId: string): Promise<Record<string, unknown>> {
  const records: Record<string, unknown> = {
    profile: await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(),
  };
  for (const table of [...PERSONAL_TABLES, 'shifts', 'deletionRequests', 'history'] as const) {
    records[table] = await db.selectFrom(table).selectAll().where('userId', '=', userId).execute();
  }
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
  const content = Readable.from(zip.outputStream, { objectMode: false });
  zip.on('error', (error: Error) => content.destroy(error));
  zip.addBuffer(Buffer.from(JSON.stringify(records, null, 2)), 'data.json');
  for (const { id, fileKey, mimeType } of documents) {
    const name = `documents/${id}.${getFileExtension(mimeType)}`;
    zip.addReadStreamLazy(name, { compress: false }, (provideStream) => {
      services.files.read(fileKey).then(
        (stream) => provideStream(null, stream),
        (error: unknown) => zip.emit('error', error),
      );
    });
  }
  zip.end();
  return { fileName: 'my-data.zip', mimeType: 'application/zip', content };
}
