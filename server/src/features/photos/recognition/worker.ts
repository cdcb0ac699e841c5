import { loadPhotoModel, type PhotoAnalysis } from './photoModel.ts';
import { decodeImage } from './views.ts';

const analyzeImage = await loadPhotoModel();

/** Returns null if `file` cannot be decoded. */
export default async function analyzeFile(file: Uint8Array): Promise<PhotoAnalysis | null> {
  const image = await decodeImage(file).catch(() => null);
  return image && analyzeImage(image);
}
