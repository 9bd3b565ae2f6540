import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from '@/file-ports';

function Viewfinder({ ref, onReady, onError }: ViewfinderProps) {
  const view = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!view.current) throw new Error('takePhoto was called after the viewfinder unmounted');
      // No `skipProcessing`: it leaves the photo sideways on some phones.
      return (await view.current.takePictureAsync()).uri;
    },
  }));

  return (
    <CameraView
      ref={view}
      facing="back"
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const phoneCamera: Camera = {
  requestAccess: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
