import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { useColors } from '@/ui/theme';

const ZOOM_STEP = 0.5;
const MAX_ZOOM = 3;

interface ViewerToolbarProps extends PropsWithChildren {
  zoom: number;
  onZoom: (zoom: number) => void;
}

export function ViewerToolbar({ zoom, onZoom, children }: ViewerToolbarProps) {
  const colors = useColors();
  return (
    <Row
      justify="center"
      gap="none"
      wrap
      style={[styles.toolbar, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {children}
      <IconButton
        icon={ZoomOut}
        label="Zoom out"
        isDisabled={zoom <= 1}
        onPress={() => onZoom(zoom - ZOOM_STEP)}
      />
      <IconButton
        icon={ZoomIn}
        label="Zoom in"
        isDisabled={zoom >= MAX_ZOOM}
        onPress={() => onZoom(zoom + ZOOM_STEP)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ toolbar: { borderBottomWidth: 1 } });
