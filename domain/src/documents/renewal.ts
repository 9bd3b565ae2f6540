import type { Document } from '../api/documents';

type DocumentVersion = Pick<Document, 'id' | 'review' | 'replacesId'>;

/** A second try at an unapproved renewal replaces the document that the first one was meant to. */
export function getReplacedId({ id, review, replacesId }: DocumentVersion): string {
  return review === 'approved' ? id : (replacesId ?? id);
}

/** The pending or approved document that was uploaded as a new version of `document`. */
export function findRenewal(
  document: DocumentVersion,
  documents: DocumentVersion[],
): DocumentVersion | undefined {
  return documents.find(
    ({ id, review, replacesId }) =>
      id !== document.id && review !== 'rejected' && replacesId === getReplacedId(document),
  );
}
