import { useState } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';

import { ViewerToolbar } from './viewer-toolbar';

export function ImageViewer({ uri }: { uri: string }) {
  const [zoom, setZoom] = useState(1);
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });

  return (
    <>
      <ViewerToolbar zoom={zoom} onZoom={setZoom} />
      {/* Pinching works on iOS only; Android's scroll view has no zoom. */}
      <ScrollView
        maximumZoomScale={4}
        nestedScrollEnabled
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        style={styles.frame}
      >
        <ScrollView horizontal>
          <Image
            source={{ uri }}
            alt="Photo of the document"
            aria-label="Photo of the document"
            resizeMode="contain"
            style={{ width: width * zoom, height: height * zoom }}
          />
        </ScrollView>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
