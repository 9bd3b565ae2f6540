import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/data/services';
import type { LocalFile } from '@/file-ports';
import { limits } from '@scheduling/domain/api/limits';
import { findFileSizeProblem } from '@scheduling/domain/text/format-file-size';

interface FileState {
  file?: LocalFile;
  problem?: string;
  isPreparing?: boolean;
}

export type FileChoice = ReturnType<typeof useFileChoice>;

/** The file of an upload: picked, compressed if it is a photo, and checked before it is sent. */
export function useFileChoice() {
  const { files } = useServices();
  const [state, setState] = useState<FileState>({});

  // A copy of somebody's licence must not stay on the device once it is sent or discarded.
  useEffect(() => {
    const chosenFile = state.file;
    return () => {
      if (chosenFile) files.release(chosenFile);
    };
  }, [files, state.file]);

  async function prepareFile(getFile: () => Promise<LocalFile | null>) {
    setState((current) => ({ ...current, isPreparing: true }));
    try {
      const file = (await getFile()) ?? state.file;
      const problem = file && findFileSizeProblem(file.sizeBytes, limits.documentBytes);
      if (problem) files.release(file);
      setState(problem ? { problem } : { file });
    } catch {
      setState({ problem: 'That file could not be read. Choose another one.' });
    }
  }

  async function acceptPhoto(uri: string | null) {
    if (uri) await prepareFile(() => files.compressPhoto(uri));
  }

  const acceptRecoveredPhoto = useEffectEvent(acceptPhoto);
  useEffect(() => {
    void files.recoverPickedPhoto().then((uri) => acceptRecoveredPhoto(uri));
  }, [files]);

  return {
    ...state,
    acceptPhoto,
    pickPhoto: () =>
      prepareFile(() => files.pickPhoto().then((uri) => (uri ? files.compressPhoto(uri) : null))),
    pickPdf: () => prepareFile(() => files.pickFile(['application/pdf'])),
  };
}
