import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '@/file-ports';

/** Shows a local file. The library's own downloads would stay on disk after sign-out. */
export function PdfView({ uri, page, zoom, onLoad, onPageChange, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri }}
      // The default, true, turns off certificate checks on iOS.
      trustAllCerts={false}
      page={page}
      scale={zoom}
      horizontal
      enablePaging
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(shownPage) => onPageChange(shownPage)}
      // Both platforms report only a message: "Password required or incorrect password."
      onError={(error) =>
        onError(
          'message' in error && /password/i.test(String(error.message)) ? 'password' : 'damaged',
        )
      }
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
