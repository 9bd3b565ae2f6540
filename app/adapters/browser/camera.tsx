import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { Camera, ViewfinderProps } from '@/file-ports';
import { limits } from '@scheduling/domain/api/limits';

import { encodeJpeg } from './files';

const VIDEO_CONSTRAINTS = { facingMode: 'environment', width: limits.photoEdgePixels };

function Viewfinder({ ref, onReady, onError }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const opening = navigator.mediaDevices
      .getUserMedia({ video: VIDEO_CONSTRAINTS })
      .catch(() => null);
    void opening.then((stream) => {
      if (!stream) reportError();
      else if (video.current) video.current.srcObject = stream;
    });
    return () =>
      void opening.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
  }, []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!video.current) throw new Error('takePhoto was called after the viewfinder unmounted');
      return (await encodeJpeg(video.current, video.current.videoWidth, video.current.videoHeight))
        .uri;
    },
  }));

  return (
    <video
      ref={video}
      autoPlay
      playsInline
      muted
      onPlaying={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}

export const browserCamera: Camera = {
  // The browser asks the user when the viewfinder opens the camera.
  requestAccess: () => Promise.resolve('mediaDevices' in navigator),
  Viewfinder,
};
