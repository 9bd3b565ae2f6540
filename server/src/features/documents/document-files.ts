import { randomUUID } from 'node:crypto';

import { fileTypeFromStream } from 'file-type/node';

import { getFileExtension } from '@scheduling/domain/api/documents';
import { ApiError } from '@scheduling/domain/api/errors';

import { withSystemAccess } from '../../db/database';
import type { CallerContext, Download, Input, UploadContext } from '../../operation';
import { lockUsers } from '../users/lock-users';

import { assertRoomForDocument } from './document-limit';
import { normalizePhoto } from './normalize-photo';
import { getFileKey, type MeasuredFile, recordUnattachedFile } from './unattached-files';

/** No transaction is open while the bytes arrive, so a slow upload holds no database connection. */
export async function uploadDocumentFile(
  context: UploadContext,
  { id }: Input<'uploadDocumentFile'>,
): Promise<MeasuredFile> {
  const { caller, services, runTransaction } = context;
  const fileKey = getFileKey(caller, id);
  const temporaryKey = `incoming/${randomUUID()}`;

  await runTransaction(async (transaction) => {
    await assertIdIsUnused(transaction, id);
    await recordUnattachedFile(transaction, temporaryKey);
    await recordUnattachedFile(transaction, fileKey);
    await assertRoomForDocument(transaction, fileKey);
  });

  try {
    const file = await receiveFile(context, temporaryKey).catch(rethrowAsApiError);
    await runTransaction(async (transaction) => {
      // Again, under a lock, because other uploads may have finished meanwhile.
      await lockUsers(transaction, [caller.userId]);
      await assertRoomForDocument(transaction, fileKey);
      // In this order: the row lock waits for a `createDocument` that is under way.
      await recordUnattachedFile(transaction, fileKey, file);
      await assertIdIsUnused(transaction, id);
      await services.files.move(temporaryKey, fileKey).catch(rethrowAsApiError);
    });
    return file;
  } catch (error) {
    await Promise.allSettled([services.files.delete(temporaryKey)]);
    throw error;
  }
}

export async function downloadDocumentFile(
  { db, caller, services }: CallerContext,
  { id }: Input<'downloadDocumentFile'>,
): Promise<Download> {
  // Row-level security hides a colleague's document from an employee.
  const { fileKey, title, mimeType } = await db
    .selectFrom('documents')
    .select(['fileKey', 'title', 'mimeType'])
    .where('id', '=', id)
    .where('companyId', '=', caller.companyId)
    .executeTakeFirstOrThrow();
  return {
    fileName: `${title}.${getFileExtension(mimeType)}`,
    mimeType,
    content: await services.files.read(fileKey).catch(rethrowAsApiError),
  };
}

async function receiveFile(
  { body, services: { files } }: UploadContext,
  fileKey: string,
): Promise<MeasuredFile> {
  const sizeBytes = await files.write(fileKey, body);
  const stream = await files.read(fileKey);
  const fileType = await fileTypeFromStream(stream).finally(() => stream.destroy());
  if (fileType?.mime === 'application/pdf') return { mimeType: fileType.mime, sizeBytes };
  if (fileType?.mime !== 'image/jpeg') throw new ApiError('file_type_unsupported');
  return { mimeType: fileType.mime, sizeBytes: await normalizePhoto(files, fileKey) };
}

async function assertIdIsUnused({ db, caller }: CallerContext, id: string): Promise<void> {
  const [historyEntry, document] = await withSystemAccess(db, () =>
    Promise.all([
      db.selectFrom('history').select('id').where('recordId', '=', id).limit(1).executeTakeFirst(),
      db.selectFrom('documents').select('userId').where('id', '=', id).executeTakeFirst(),
    ]),
  );
  if (document?.userId === caller.userId) throw new ApiError('document_exists');
  // With a deleted document's id, a guard could swap the file that a manager is reviewing. With
  // the id of another record, they could add entries to its history.
  if (document || historyEntry) throw new ApiError('not_found');
}

function rethrowAsApiError(error: unknown): never {
  throw error instanceof ApiError ? error : new ApiError('storage_unavailable', { cause: error });
}
