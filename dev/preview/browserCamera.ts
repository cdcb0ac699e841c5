import { prepareZXingModule } from 'barcode-detector';

import {
  type Camera,
  createDeviceCamera,
  launchPicker,
  shrinkImage,
  toDataUri,
} from '@/core/services/camera';

export function createBrowserCamera(): Camera {
  // expo-camera's browser decoder loads from a CDN unless it is pointed at dev/public.
  prepareZXingModule({ overrides: { locateFile: (fileName: string) => `/${fileName}` } });
  return {
    ...createDeviceCamera(),
    openSettings: () => window.alert('Allow the camera in this browser’s site settings.'),
    async pickPhoto(source) {
      const pickedUri = await launchPicker(source);
      return pickedUri ? toDataUri(await shrinkImage(pickedUri)) : null;
    },
    createFormFile: async (photoUri) => (await fetch(photoUri)).blob(),
  };
}
