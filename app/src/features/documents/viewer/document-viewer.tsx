import CloudOff from 'lucide-react-native/icons/cloud-off';

import { describeError } from '@/data/request-error';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Spinner } from '@/ui/screen/query-status';
import type { Document } from '@scheduling/domain/api/documents';

import { ImageViewer } from './image-viewer';
import { PdfViewer } from './pdf-viewer';
import { useDocumentFile } from './use-document-file';

export function DocumentViewer({ document }: { document: Document }) {
  const { data: file, error, refetch } = useDocumentFile(document);
  const Viewer = document.mimeType === 'application/pdf' ? PdfViewer : ImageViewer;

  return (
    <Column fill gap="none">
      {file && <Viewer key={file.uri} uri={file.uri} />}
      {!file && !error && <Spinner />}
      {error && (
        <EmptyState icon={CloudOff} title="Could not load the file" message={describeError(error)}>
          <Button label="Retry" onPress={refetch} />
        </EmptyState>
      )}
    </Column>
  );
}
