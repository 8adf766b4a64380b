import { useEffect, useState, type RefObject } from 'react';
import type { ImageProps } from 'react-native';

import { useServices } from '@/src/context/services';

import type { CameraHandle, ImageLayout } from '../types';
import { useIsVisible } from './useIsVisible';

interface ViewImage {
  /** `loaded` once an `Image` with `imageProps` shows the capture. */
  status: 'pending' | 'loaded' | 'failed';
  imageProps: ImageProps | null;
  retry: () => void;
}

/** Captures a 3D view once. `layout` must keep its identity. */
export function useViewImage(
  cameraRef: RefObject<CameraHandle | null>,
  layout: ImageLayout
): ViewImage {
  const { encodeFrame } = useServices();
  const [status, setStatus] = useState<ViewImage['status']>('pending');
  const [uri, setUri] = useState<string | null>(null);
  const shouldCapture = useIsVisible() && status === 'pending' && uri === null;

  useEffect(() => {
    if (shouldCapture) {
      cameraRef.current?.captureImage(layout, encodeFrame).then(setUri, () => setStatus('failed'));
    }
  }, [shouldCapture, cameraRef, layout, encodeFrame]);

  function handleError(): void {
    setUri(null);
    setStatus('failed');
  }

  return {
    status,
    imageProps:
      uri === null
        ? null
        : { source: { uri }, onLoad: () => setStatus('loaded'), onError: handleError },
    retry: () => setStatus('pending'),
  };
}
