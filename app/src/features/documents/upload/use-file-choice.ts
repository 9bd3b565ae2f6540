import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/data/services';
import type { LocalFile } from '@/file-ports';
import { FormError } from '@/ui/form/use-shape-form';
import { limits } from '@scheduling/domain/api/limits';
import { findFileSizeProblem } from '@scheduling/domain/text/format-file-size';

import { useFileCleanup } from '../use-file-cleanup';

type FileSource = () => Promise<LocalFile | null>;

export type FileChoice = ReturnType<typeof useFileChoice>;

function describeFileError(error: Error): string | undefined {
  return error instanceof FormError
    ? error.fields.file
    : 'That file could not be read. Choose another one.';
}

/** The file of an upload: picked, compressed if it is a photo, and checked before it is sent. */
export function useFileChoice() {
  const { files } = useServices();
  const [file, setFile] = useState<LocalFile>();
  useFileCleanup(file);

  const preparation = useMutation({
    async mutationFn(readFile: FileSource) {
      const newFile = await readFile();
      const problem = newFile && findFileSizeProblem(newFile.sizeBytes, limits.documentBytes);
      if (!problem) return newFile;
      files.release(newFile);
      throw new FormError({ file: problem });
    },
  });

  function chooseFile(readFile: FileSource) {
    // Only the latest call's callback runs, so a slow photo cannot overwrite a later choice.
    preparation.mutate(readFile, { onSuccess: (newFile) => newFile && setFile(newFile) });
  }

  function choosePhoto(readUri: () => Promise<string | null>) {
    chooseFile(() => readUri().then((uri) => (uri ? files.compressPhoto(uri) : null)));
  }

  const recoverPhoto = useEffectEvent(() => choosePhoto(() => files.recoverPickedPhoto()));
  useEffect(() => recoverPhoto(), []);

  return {
    file,
    isPreparing: preparation.isPending,
    problem: preparation.error ? describeFileError(preparation.error) : undefined,
    acceptPhoto: (uri: string) => chooseFile(() => files.compressPhoto(uri)),
    pickPhoto: () => choosePhoto(() => files.pickPhoto()),
    pickPdf: () => chooseFile(() => files.pickFile(['application/pdf'])),
  };
}
