import { useEffect, useState } from 'react';

import { useServices } from '@/data/services';
import { downloadFile } from '@/data/transfers';
import type { LocalFile } from '@/file-ports';
import { type Document, documentEndpoints } from '@scheduling/domain/api/documents';

/** Downloads a document's file, and keeps it on the device only while the component is mounted. */
export function useDocumentFile({ id, mimeType }: Pick<Document, 'id' | 'mimeType'>) {
  const services = useServices();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ file?: LocalFile; error?: unknown }>({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const fileName = mimeType === 'application/pdf' ? 'document.pdf' : 'document.jpg';
    const download = downloadFile(
      services,
      documentEndpoints.downloadDocumentFile,
      { id },
      { fileName, signal },
    );
    download.then(
      (file) => signal.aborted || setResult({ file }),
      (error: unknown) => signal.aborted || setResult({ error }),
    );

    return () => {
      controller.abort();
      setResult({});
      void Promise.allSettled([download.then((file) => services.files.release(file))]);
    };
  }, [services, id, mimeType, attempt]);

  return { ...result, retry: () => setAttempt(attempt + 1) };
}
