import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import { useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useServices } from '@/data/services';
import type { CameraHandle } from '@/file-ports';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Dialog } from '@/ui/overlay/dialog';
import { spacing } from '@/ui/theme';

interface CameraDialogProps {
  onAccept: (photoUri: string) => void;
  onError: () => void;
  onClose: () => void;
}

export function CameraDialog({ onAccept, onError, onClose }: CameraDialogProps) {
  const { Viewfinder } = useServices().camera;
  const camera = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const capture = useMutation({ mutationFn: async () => camera.current?.takePhoto(), onError });
  const photoUri = capture.data;

  return (
    <Dialog title="Take a photo" hasScrollableContent onClose={onClose}>
      <View style={styles.viewfinder}>
        <Viewfinder ref={camera} onReady={() => setIsReady(true)} onError={onError} />
        {photoUri ? (
          <Image
            source={{ uri: photoUri }}
            alt="The photo just taken"
            resizeMode="contain"
            style={[StyleSheet.absoluteFill, styles.viewfinder]}
          />
        ) : null}
      </View>
      <Row wrap style={styles.actions}>
        {photoUri ? (
          <>
            <Button label="Retake" fill onPress={capture.reset} />
            <Button label="Use photo" variant="primary" fill onPress={() => onAccept(photoUri)} />
          </>
        ) : (
          <Button
            label="Take photo"
            icon={Camera}
            variant="primary"
            fill
            isDisabled={!isReady}
            isPending={capture.isPending}
            onPress={() => capture.mutate()}
          />
        )}
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, backgroundColor: 'black' },
  actions: { padding: spacing.md },
});
