import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/data/services';
import { uploadFile } from '@/data/transfers';
import { BULK_TIMEOUT_MS } from '@/data/transport';
import type { LocalFile } from '@/file-ports';
import type { ImportKind } from '@scheduling/domain/api/import-report';
import type { ImportAnswers } from '@scheduling/domain/api/imports';

import { importKinds } from './import-kinds';

export interface ImportRequest {
  kind: ImportKind;
  file: LocalFile;
  answers: ImportAnswers;
}

/** Sends a file to be saved under `runId` or, without one, to be previewed. */
export function useImportUpload() {
  const services = useServices();
  const [sentFraction, setSentFraction] = useState(0);
  const mutation = useMutation({
    mutationFn({ kind, file, answers, runId }: ImportRequest & { runId?: string }) {
      setSentFraction(0);
      return uploadFile(
        services,
        importKinds[kind].endpoint,
        { answers: JSON.stringify(answers), dryRun: runId === undefined, runId },
        { file, onProgress: setSentFraction, stallTimeoutMs: BULK_TIMEOUT_MS },
      );
    },
    async onSettled(_report, _error, { runId }) {
      if (runId) await services.queryClient.invalidateQueries();
    },
    gcTime: 0,
  });
  return { ...mutation, sentFraction };
}
