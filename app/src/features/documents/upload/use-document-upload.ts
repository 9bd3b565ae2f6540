import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { hasErrorCode } from '@/data/request-error';
import { useServices } from '@/data/services';
import { uploadFile } from '@/data/transfers';
import type { LocalFile } from '@/file-ports';
import { FormError } from '@/ui/form/use-shape-form';
import { documentEndpoints } from '@scheduling/domain/api/documents';

/** Sends the file of the document `id`, with progress. Leaving the screen cancels it. */
export function useDocumentUpload(id: string) {
  const services = useServices();
  const [progress, setProgress] = useState(0);
  const controller = useRef<AbortController>(null);

  useEffect(() => () => controller.current?.abort(), []);

  const mutation = useMutation({
    async mutationFn(file: LocalFile) {
      controller.current = new AbortController();
      const { signal } = controller.current;
      const options = { file, signal, onProgress: setProgress };
      try {
        await uploadFile(services, documentEndpoints.uploadDocumentFile, { id }, options);
      } catch (error) {
        if (signal.aborted) throw new FormError({ file: 'Upload cancelled. Nothing was saved.' });
        // An earlier attempt created the document, and only its response was lost.
        if (!hasErrorCode(error, 'document_exists')) throw error;
      }
    },
    onMutate: () => setProgress(0),
  });

  return { ...mutation, progress, cancel: () => controller.current?.abort() };
}
