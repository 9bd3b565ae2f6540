import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/file-ports';

export const phoneSharing: Sharing = {
  saveFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),

  printHtml: (html) =>
    printAsync({ html }).catch((error: unknown) => {
      // iOS reports a dismissed print dialog as this error.
      if (!(error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE'))
        throw error;
    }),
};
