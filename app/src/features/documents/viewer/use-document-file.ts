import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { useServices } from '@/data/services';
import { downloadFile } from '@/data/transfers';
import {
  type Document,
  documentEndpoints,
  getFileExtension,
} from '@scheduling/domain/api/documents';

import { useFileCleanup } from '../use-file-cleanup';

/** Downloads a document's file, and keeps it on the device only while the component is mounted. */
export function useDocumentFile({ id, mimeType }: Pick<Document, 'id' | 'mimeType'>) {
  const services = useServices();
  // Two viewers must not share a file, because the first to close deletes it.
  const viewerId = useId();
  const fileName = `document.${getFileExtension(mimeType)}`;
  const query = useQuery({
    queryKey: ['document-file', id, viewerId],
    queryFn: ({ signal }) =>
      downloadFile(services, documentEndpoints.downloadDocumentFile, { id }, { fileName, signal }),
    // A stored file never changes, so only a failed download is repeated.
    staleTime: 'static',
    refetchInterval: false,
    gcTime: 0,
  });
  useFileCleanup(query.data);
  return query;
}
