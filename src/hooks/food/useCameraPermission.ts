import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/core/services/ServicesProvider';

interface CameraPermission {
  /** Undefined until a request is answered. */
  isGranted: boolean | undefined;
  request: () => Promise<boolean>;
}

/** The camera permission. It notices a grant that she makes in the system's settings. */
export function useCameraPermission({ shouldRequestOnMount = false } = {}): CameraPermission {
  const { camera } = useServices();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    if (shouldRequestOnMount) void camera.requestPermission().then(setIsGranted);
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await camera.hasPermission())) setIsGranted(true);
    });
    return () => subscription.remove();
  }, [camera, shouldRequestOnMount]);

  async function requestPermission(): Promise<boolean> {
    const isNowGranted = await camera.requestPermission();
    setIsGranted(isNowGranted);
    return isNowGranted;
  }

  return { isGranted, request: requestPermission };
}
