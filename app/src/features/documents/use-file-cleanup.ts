import { useEffect } from 'react';

import { useServices } from '@/data/services';
import type { LocalFile } from '@/file-ports';

/** A copy of somebody's licence must not stay on the device once it is no longer on screen. */
export function useFileCleanup(file: LocalFile | undefined): void {
  const { files } = useServices();
  useEffect(
    () => () => {
      if (file) files.release(file);
    },
    [files, file],
  );
}
