import { findExpiryProblem, type ManagedDocument } from '@scheduling/domain/api/documents';
import { ApiError, assertNoProblem } from '@scheduling/domain/api/errors';

import type { CallerContext, Input } from '../../operation';
import { getCompanyToday } from '../company/company';
import { notifyUsers } from '../notifications/notify-users';
import { addQualification } from '../qualifications/edit-qualifications';

import { getManagedDocument } from './read-documents';

export async function reviewDocument(
  context: CallerContext,
  input: Input<'reviewDocument'>,
): Promise<ManagedDocument> {
  const { id, review, rejectReason = '', qualificationName, ...correctedDates } = input;
  const document = { ...(await getManagedDocument(context, { id })), ...correctedDates };
  assertNoProblem('expiresOn', findExpiryProblem(document));

  await context.db
    .updateTable('documents')
    .set({ ...correctedDates, review, rejectReason: review === 'rejected' ? rejectReason : null })
    .where('id', '=', id)
    .where('review', '=', 'pending')
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('already_decided'));

  if (review === 'rejected') {
    const body = `${document.title}: ${rejectReason}`;
    await notifyUsers(context, [
      { userId: document.userId, title: 'Document rejected', body, data: { documentId: id } },
    ]);
  } else {
    if (document.replacesId) await replaceEarlierVersions(context, document);
    if (qualificationName) await recordQualification(context, document, qualificationName);
  }
  return getManagedDocument(context, { id });
}

export async function archiveDocument(
  context: CallerContext,
  { id }: Input<'archiveDocument'>,
): Promise<ManagedDocument> {
  await buildArchiveUpdate(context).where('id', '=', id).execute();
  return getManagedDocument(context, { id });
}

function buildArchiveUpdate({ db, now }: CallerContext) {
  return db
    .updateTable('documents')
    .set({ replacedAt: now.toISOString() })
    .where('replacedAt', 'is', null);
}

/** Archives the original, and the earlier attempts at renewing it. */
async function replaceEarlierVersions(
  context: CallerContext,
  { userId, replacesId, uploadedAt }: ManagedDocument,
): Promise<void> {
  await buildArchiveUpdate(context)
    .where('userId', '=', userId)
    .where((eb) =>
      eb('id', '=', replacesId).or(
        eb('replacesId', '=', replacesId).and('uploadedAt', '<', uploadedAt),
      ),
    )
    .execute();
}

async function recordQualification(
  context: CallerContext,
  { userId, issuedOn, expiresOn }: ManagedDocument,
  name: string,
): Promise<void> {
  const grantedOn = issuedOn ?? (await getCompanyToday(context));
  if (expiresOn !== null && expiresOn < grantedOn)
    assertNoProblem('issuedOn', 'Needed to record an expired qualification');
  await addQualification(context, { id: userId, name, grantedOn, validUntil: expiresOn });
}
