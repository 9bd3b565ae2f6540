import { randomUUID } from 'node:crypto';

import type { Document } from '@scheduling/domain/api/documents';
import { addDays } from '@scheduling/domain/time/calendar';
import { formatDate } from '@scheduling/domain/time/format';
import { getCompanyToday } from '@scheduling/server/src/features/company/company';
import { getFileKey } from '@scheduling/server/src/features/documents/unattached-files';
import { addQualification } from '@scheduling/server/src/features/qualifications/edit-qualifications';
import { getUser } from '@scheduling/server/src/features/users/read-users';
import type { CallerContext } from '@scheduling/server/src/operation';

import { drawCardPhoto, drawCertificatePdf } from './sample-files';

export const GUARD_LICENCE = 'Guard licence';
export const FIRST_AID = 'First aid';

interface DemoDocument extends Pick<Document, 'title' | 'type' | 'review'> {
  guardIndex: number;
  daysLeft: number | null;
  rejectReason?: string;
  isPhoto?: boolean;
  isReplaced?: boolean;
}

const demoDocuments: DemoDocument[] = [
  {
    guardIndex: 0,
    title: GUARD_LICENCE,
    type: 'certificate',
    review: 'approved',
    daysLeft: 400,
    isPhoto: true,
  },
  {
    guardIndex: 0,
    title: GUARD_LICENCE,
    type: 'certificate',
    review: 'approved',
    daysLeft: -320,
    isReplaced: true,
  },
  { guardIndex: 0, title: FIRST_AID, type: 'certificate', review: 'approved', daysLeft: 20 },
  {
    guardIndex: 0,
    title: 'Fire warden course',
    type: 'training',
    review: 'approved',
    daysLeft: -6,
  },
  {
    guardIndex: 0,
    title: 'Employment contract',
    type: 'contract',
    review: 'pending',
    daysLeft: null,
  },
  {
    guardIndex: 0,
    title: 'Driving licence',
    type: 'other',
    review: 'rejected',
    daysLeft: 600,
    isPhoto: true,
    rejectReason: 'The back of the card is missing.',
  },
  {
    guardIndex: 5,
    title: GUARD_LICENCE,
    type: 'certificate',
    review: 'pending',
    daysLeft: 725,
    isPhoto: true,
  },
  { guardIndex: 21, title: FIRST_AID, type: 'certificate', review: 'pending', daysLeft: 720 },
];

const VALIDITY_DAYS = 730;

export async function seedCredentials(context: CallerContext, guardIds: string[]): Promise<void> {
  const today = await getCompanyToday(context);
  const getValidity = (daysLeft: number) => ({
    grantedOn: addDays(today, daysLeft - VALIDITY_DAYS),
    validUntil: addDays(today, daysLeft),
  });

  for (const [index, id] of guardIds.entries()) {
    const licenceDaysLeft = 400 - index * 9;
    await addQualification(context, {
      id,
      name: GUARD_LICENCE,
      warnDays: 90,
      ...getValidity(licenceDaysLeft),
    });
    if (index < 12 || index % 2 === 0)
      await addQualification(context, { id, name: FIRST_AID, ...getValidity(20 + index * 20) });
    for (const document of demoDocuments.filter(({ guardIndex }) => guardIndex === index)) {
      await seedDocument(context, id, document, getValidity(document.daysLeft ?? VALIDITY_DAYS));
    }
  }
}

async function seedDocument(
  context: CallerContext,
  userId: string,
  document: DemoDocument,
  validity: { grantedOn: string; validUntil: string },
): Promise<void> {
  const { db, now, services } = context;
  const { guardIndex, daysLeft, isPhoto, isReplaced, ...columns } = document;
  const { companyId, fullName } = await getUser(context, { id: userId });
  const issuedOn = validity.grantedOn;
  const expiresOn = daysLeft === null ? null : validity.validUntil;

  const id = randomUUID();
  const fileKey = getFileKey({ companyId, userId }, id);
  const lines = [
    fullName,
    `Issued ${formatDate(issuedOn)}`,
    expiresOn ? `Valid until ${formatDate(expiresOn)}` : '',
  ];
  const drawFile = isPhoto ? drawCardPhoto : drawCertificatePdf;
  const sizeBytes = await services.files.write(fileKey, await drawFile(document.title, lines));

  const uploadedAt = now.toISOString();
  const mimeType = isPhoto ? 'image/jpeg' : 'application/pdf';
  await db
    .insertInto('documents')
    .values({
      ...columns,
      id,
      companyId,
      userId,
      issuedOn,
      expiresOn,
      fileKey,
      sizeBytes,
      mimeType,
      uploadedAt,
      replacedAt: isReplaced ? uploadedAt : null,
    })
    .execute();
}
