import { ApiError } from '@scheduling/domain/api/errors';
import { limits } from '@scheduling/domain/api/limits';

import { withSystemAccess } from '../../db/database';
import { countRows } from '../../db/expressions';
import type { CallerContext } from '../../operation';

import { getFileKey } from './unattached-files';

/** Counts the caller's current documents, and their other complete uploads. */
export async function assertRoomForDocument(
  { db, caller }: CallerContext,
  fileKey: string,
): Promise<void> {
  const otherUploads = db
    .selectFrom('unattachedFiles')
    .where('fileKey', '^@', getFileKey(caller, ''))
    .where('fileKey', '<>', fileKey)
    .where('sizeBytes', 'is not', null);
  const documents = db
    .selectFrom('documents')
    .where('userId', '=', caller.userId)
    .where('replacedAt', 'is', null);
  const [uploadCount, documentCount] = await withSystemAccess(db, () =>
    Promise.all([countRows(otherUploads), countRows(documents)]),
  );
  if (uploadCount + documentCount >= limits.documentsPerPerson) {
    throw new ApiError('too_many_documents', {
      values: { limit: String(limits.documentsPerPerson) },
    });
  }
}
