import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';

import { useServices } from '@/data/services';
import type { PdfFailure } from '@/file-ports';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';

import { ViewerToolbar } from './viewer-toolbar';

const failureTexts: Record<PdfFailure, { title: string; message: string }> = {
  password: {
    title: 'This PDF is password-protected',
    message: 'It needs to be uploaded again without a password.',
  },
  damaged: {
    title: 'This PDF cannot be shown',
    message: 'The file may be damaged. If so, it needs to be uploaded again.',
  },
};

export function PdfViewer({ uri }: { uri: string }) {
  const { PdfView } = useServices();
  const [page, setPage] = useState(1);
  const [pageCount, setPageCount] = useState(0);
  const [zoom, setZoom] = useState(1);
  const [failure, setFailure] = useState<PdfFailure>();
  if (failure) return <EmptyState icon={FileX} {...failureTexts[failure]} />;

  return (
    <>
      <ViewerToolbar zoom={zoom} onZoom={setZoom}>
        <IconButton
          icon={ChevronLeft}
          label="Previous page"
          isDisabled={page <= 1}
          onPress={() => setPage(page - 1)}
        />
        <Text variant="label" aria-live="polite">
          {pageCount > 0 ? `Page ${page} of ${pageCount}` : 'Opening…'}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next page"
          isDisabled={page >= pageCount}
          onPress={() => setPage(page + 1)}
        />
      </ViewerToolbar>
      <PdfView
        uri={uri}
        page={page}
        zoom={zoom}
        onLoad={setPageCount}
        onPageChange={setPage}
        onError={setFailure}
      />
    </>
  );
}
