import type { Document } from '@scheduling/domain/api/documents';
import { ApiError } from '@scheduling/domain/api/errors';

import type { CallerContext, Input } from '../../operation';

import { selectOwnDocuments } from './read-documents';
import { getFileKey, scheduleFileDeletion, takeUnattachedFile } from './unattached-files';

function selectOwnDocument(context: CallerContext, id: string) {
  return selectOwnDocuments(context).where('documents.id', '=', id);
}

export async function createDocument(
  context: CallerContext,
  input: Input<'createDocument'>,
): Promise<Document> {
  const { db, now, caller } = context;
  if (input.replacesId)
    await selectOwnDocument(context, input.replacesId).executeTakeFirstOrThrow();

  const fileKey = getFileKey(caller, input.id);
  const file = await takeUnattachedFile(context, fileKey);
  if (file) {
    const owner = { companyId: caller.companyId, userId: caller.userId };
    await db
      .insertInto('documents')
      .values({ ...input, ...owner, ...file, fileKey, uploadedAt: now.toISOString() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  // Without a file this is a repeated request, if the document exists.
  return selectOwnDocument(context, input.id).executeTakeFirstOrThrow(
    () => new ApiError('file_missing'),
  );
}

export async function deleteDocument(
  context: CallerContext,
  { id }: Input<'deleteDocument'>,
): Promise<void> {
  await selectOwnDocument(context, id).executeTakeFirstOrThrow();
  const { fileKey } = await context.db
    .deleteFrom('documents')
    .where('id', '=', id)
    .where('review', '<>', 'approved')
    .returning('fileKey')
    .executeTakeFirstOrThrow(() => new ApiError('document_approved'));
  await scheduleFileDeletion(context, fileKey);
}
