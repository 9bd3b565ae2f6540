import { useEffect, useRef, useState } from 'react';

import { hasErrorCode } from '@/data/request-error';
import { useServices } from '@/data/services';
import { uploadFile } from '@/data/transfers';
import type { LocalFile } from '@/file-ports';
import { FormError } from '@/ui/form/use-shape-form';
import { documentEndpoints } from '@scheduling/domain/api/documents';

/** Sends a document's file with progress. Leaving the screen cancels it. */
export function useDocumentUpload() {
  const services = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const [hasStarted, setHasStarted] = useState(false);
  const controller = useRef<AbortController>(null);

  useEffect(() => () => controller.current?.abort(), []);

  async function sendFile(id: string, file: LocalFile): Promise<void> {
    controller.current = new AbortController();
    const { signal } = controller.current;
    setHasStarted(true);
    setProgress(0);
    try {
      await uploadFile(
        services,
        documentEndpoints.uploadDocumentFile,
        { id },
        { file, signal, onProgress: setProgress },
      );
    } catch (error) {
      if (signal.aborted) throw new FormError({ file: 'Upload cancelled. Nothing was saved.' });
      // An earlier attempt created the document, and only its response was lost.
      if (!hasErrorCode(error, 'document_exists')) throw error;
    } finally {
      setProgress(null);
    }
  }

  return { progress, hasStarted, sendFile, cancel: () => controller.current?.abort() };
}
