import { Camera as ExpoCamera } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

const MAX_PHOTO_SIDE_PIXELS = 800;
const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';

export interface Camera {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, unless the member has already answered it for good. */
  requestPermission(): Promise<boolean>;
  openSettings(): void;
  /** Resolves to a small JPEG without metadata as a data URI, or to null if she cancels. */
  pickPhoto(source: PhotoSource): Promise<string | null>;
  /** The value that `FormData` uploads as a file, for a data URI from `pickPhoto`. */
  createFormFile(photoUri: string): Promise<Blob>;
}

/** Resolves to the URI of the picker's temporary copy of the image. */
export async function launchPicker(source: PhotoSource): Promise<string | undefined> {
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch({ mediaTypes: 'images' });
  return assets?.[0]?.uri;
}

/** Encoding the decoded pixels again drops the metadata, including the location. */
export async function shrinkImage(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  const side = Math.min(MAX_PHOTO_SIDE_PIXELS, Math.max(width, height));
  const image = await context
    .resize(width > height ? { width: side } : { height: side })
    .renderAsync();
  const result = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  // The decoded pixels of a 12-megapixel photo hold 48 MB of native memory until they are released.
  for (const sharedObject of [context, original, image]) sharedObject.release();
  return result;
}

export function toDataUri({ base64 }: ImageResult): string {
  return `data:image/jpeg;base64,${base64}`;
}

export function createDeviceCamera(): Camera {
  return {
    hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
    requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
    openSettings: () => void Linking.openSettings(),
    async pickPhoto(source) {
      const pickedUri = await launchPicker(source);
      if (!pickedUri) return null;
      // Both files are unencrypted copies in the cache directory.
      const image = await shrinkImage(pickedUri).finally(() => new File(pickedUri).delete());
      new File(image.uri).delete();
      return toDataUri(image);
    },
    // React Native's FormData takes a file as this object, which the DOM types do not describe.
    createFormFile: async (uri) =>
      ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
  };
}
