import type { CalendarDate } from '../time/calendar';

import { companyFields } from './company';
import { defineEndpoints } from './endpoint';
import { limits } from './limits';
import { pagingFields } from './paging';
import { calendarDate, instant, integer, opaqueString, reason, text, uuid } from './primitives';
import { qualificationName } from './qualifications';
import {
  extend,
  type Infer,
  list,
  nullable,
  object,
  oneOf,
  optionalFields,
  optionalOrEmpty,
  refineField,
} from './shape';

const documentType = oneOf('certificate', 'training', 'contract', 'other');
const review = oneOf('pending', 'approved', 'rejected');

const dateFields = { issuedOn: nullable(calendarDate), expiresOn: nullable(calendarDate) };
const fileFields = { mimeType: oneOf('application/pdf', 'image/jpeg'), sizeBytes: integer() };

const document = object({
  id: uuid,
  userId: uuid,
  type: documentType,
  title: text(),
  ...dateFields,
  fileKey: opaqueString,
  ...fileFields,
  review,
  rejectReason: nullable(reason),
  uploadedAt: instant,
  replacesId: nullable(uuid),
  /** When it moved to the history: its renewal was approved, or a manager archived it. */
  replacedAt: nullable(instant),
  warnDays: companyFields.warnDays,
});
export type Document = Infer<typeof document>;

const managedDocument = extend(document, { userName: text() });
export type ManagedDocument = Infer<typeof managedDocument>;

export function getFileExtension(mimeType: Document['mimeType']): string {
  return mimeType === 'application/pdf' ? 'pdf' : 'jpg';
}

interface DocumentDates {
  issuedOn?: CalendarDate | null;
  expiresOn?: CalendarDate | null;
}

export function findExpiryProblem({ issuedOn, expiresOn }: DocumentDates): string | undefined {
  return issuedOn && expiresOn && expiresOn < issuedOn
    ? 'Must not be before the issue date'
    : undefined;
}

export const documentEndpoints = defineEndpoints({
  uploadDocumentFile: {
    method: 'PUT',
    path: '/documents/{id}/file',
    access: 'member',
    summary: 'Store a PDF or JPEG under an id that the client makes. Then create the document.',
    maxUploadBytes: limits.documentBytes,
    output: object(fileFields),
  },
  createDocument: {
    method: 'POST',
    path: '/documents',
    access: 'member',
    summary: 'Create the document for a stored file. Repeating it gives the same document.',
    input: refineField(
      object({
        id: uuid,
        type: documentType,
        title: text(),
        ...optionalFields({ ...dateFields, replacesId: nullable(uuid) }),
      }),
      'expiresOn',
      findExpiryProblem,
    ),
    output: document,
  },
  listOwnDocuments: {
    method: 'GET',
    path: '/documents',
    access: 'member',
    summary: "List the caller's documents, replaced ones included.",
    output: list(document),
    isCachedOffline: true,
  },
  downloadDocumentFile: {
    method: 'GET',
    path: '/documents/{id}/file',
    access: 'member',
    summary: "Get a document's file, as its owner or a manager of their company.",
    isDownload: true,
  },
  deleteDocument: {
    method: 'DELETE',
    path: '/documents/{id}',
    access: 'member',
    summary: "Delete one of the caller's documents that is not approved.",
  },
  listManagedDocuments: {
    method: 'GET',
    path: '/admin/documents',
    access: 'manager',
    summary: "List the company's documents, oldest first.",
    input: object({ ...optionalFields({ review, userId: uuid }), ...pagingFields }),
    output: list(managedDocument),
    isPaged: true,
  },
  getManagedDocument: {
    method: 'GET',
    path: '/admin/documents/{id}',
    access: 'manager',
    summary: "Get one of the company's documents.",
    output: managedDocument,
  },
  reviewDocument: {
    method: 'POST',
    path: '/documents/{id}/review',
    access: 'manager',
    summary:
      'Approve a pending document, optionally with corrected dates and a qualification, or reject it.',
    input: refineField(
      object({
        review: oneOf('approved', 'rejected'),
        rejectReason: optionalOrEmpty(reason),
        ...optionalFields(dateFields),
        qualificationName: optionalOrEmpty(qualificationName),
      }),
      'rejectReason',
      (input) => (input.review === 'rejected' && !input.rejectReason ? 'Required' : undefined),
    ),
    output: managedDocument,
  },
  archiveDocument: {
    method: 'POST',
    path: '/admin/documents/{id}/archive',
    access: 'manager',
    summary: 'Move a document that is no longer needed to the history, which ends its warnings.',
    output: managedDocument,
  },
});
