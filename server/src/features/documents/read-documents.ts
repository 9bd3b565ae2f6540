import type { Document, ManagedDocument } from '@scheduling/domain/api/documents';
import { instant } from '@scheduling/domain/api/primitives';

import { matchesEnum } from '../../db/expressions';
import { selectPage } from '../../db/paging';
import type { CallerContext, Input } from '../../operation';

function selectDocuments({ db, caller }: CallerContext) {
  return db
    .selectFrom('documents')
    .innerJoin('companies', 'companies.id', 'documents.companyId')
    .select(['documents.id', 'userId', 'type', 'title', 'issuedOn', 'expiresOn', 'warnDays'])
    .select(['fileKey', 'mimeType', 'sizeBytes', 'uploadedAt'])
    .select(['review', 'rejectReason', 'replacesId', 'replacedAt'])
    .where('documents.companyId', '=', caller.companyId);
}

export function selectOwnDocuments(context: CallerContext) {
  return selectDocuments(context).where('userId', '=', context.caller.userId);
}

function selectManagedDocuments(context: CallerContext) {
  return selectDocuments(context)
    .innerJoin('users', 'users.id', 'documents.userId')
    .select('fullName as userName');
}

export function listOwnDocuments(context: CallerContext): Promise<Document[]> {
  return selectOwnDocuments(context).orderBy('uploadedAt', 'desc').execute();
}

export function listManagedDocuments(
  context: CallerContext,
  { review, userId, ...page }: Input<'listManagedDocuments'>,
) {
  let query = selectManagedDocuments(context);
  if (review) query = query.where(matchesEnum('review', review));
  if (userId) query = query.where('userId', '=', userId);
  return selectPage(query, { table: 'documents', sortKey: 'uploadedAt', sortShape: instant }, page);
}

export function getManagedDocument(
  context: CallerContext,
  { id }: Input<'getManagedDocument'>,
): Promise<ManagedDocument> {
  return selectManagedDocuments(context).where('documents.id', '=', id).executeTakeFirstOrThrow();
}
