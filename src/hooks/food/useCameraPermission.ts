import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/core/services/ServicesProvider';

/** Asks for the camera on mount; undefined until she answers. It notices a change in Settings. */
export function useCameraPermission(): boolean | undefined {
  const { camera } = useServices();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    camera.requestPermission().then(setIsGranted, () => setIsGranted(false));
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await camera.hasPermission())) setIsGranted(true);
    });
    return () => subscription.remove();
  }, [camera]);

  return isGranted;
}
