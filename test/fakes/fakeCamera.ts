const PHOTO_URI = 'data:image/jpeg;base64,/9j/2Q==';

export function createFakeCamera() {
  const camera = {
    isGranted: true,
    settingsOpenCount: 0,
    hasPermission: async () => camera.isGranted,
    requestPermission: async () => camera.isGranted,
    openSettings() {
      camera.settingsOpenCount += 1;
    },
    pickPhoto: async (): Promise<string | null> => PHOTO_URI,
    createFormFile: async (photoUri: string) => new Blob([photoUri]),
  };
  return camera;
}
