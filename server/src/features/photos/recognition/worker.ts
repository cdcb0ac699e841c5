import { loadPhotoModel, type PhotoAnalysis } from './photoModel.ts';
import { decodeImage } from './views.ts';

// No top-level await: under tsx, a worker thread loads TypeScript with `require`.
const modelPromise = loadPhotoModel();

/** Returns null if `file` cannot be decoded. */
export default async function analyzeFile(file: Uint8Array): Promise<PhotoAnalysis | null> {
  const analyzeImage = await modelPromise;
  const image = await decodeImage(file).catch(() => null);
  return image && analyzeImage(image);
}
