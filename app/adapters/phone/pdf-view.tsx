import { type ComponentRef, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '@/file-ports';
import { Spinner } from '@/ui/screen/query-status';

/** Shows a local file. The library's own downloads would stay on disk after sign-out. */
export function PdfView({ uri, page, zoom, onLoad, onPageChange, onError }: PdfViewProps) {
  const view = useRef<ComponentRef<typeof Pdf>>(null);
  const shownPage = useRef(page);

  // Any changed prop makes Android reload the file and iOS jump to the `page` prop. So that prop
  // changes only together with `scale`, and pages are turned by command.
  const [viewport, setViewport] = useState({ page, scale: zoom });
  if (viewport.scale !== zoom) setViewport({ page, scale: zoom });

  useEffect(() => {
    if (page === shownPage.current) return;
    shownPage.current = page;
    view.current?.setPage(page);
  }, [page]);

  function reportPage(swipedPage: number) {
    shownPage.current = swipedPage;
    onPageChange(swipedPage);
  }

  return (
    <Pdf
      ref={view}
      source={{ uri }}
      // The default, true, turns off certificate checks on iOS.
      trustAllCerts={false}
      page={viewport.page}
      scale={viewport.scale}
      horizontal
      enablePaging
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={reportPage}
      renderActivityIndicator={() => <Spinner />}
      // Both platforms report only a message: "Password required or incorrect password."
      onError={(error) => onError(/password/i.test(error.message) ? 'password' : 'damaged')}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
