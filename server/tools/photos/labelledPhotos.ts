import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** The subdirectory of photos that show no food. They are evaluated and never trained on. */
export const NON_FOOD_LABEL = 'non_food';

const IMAGE_EXTENSION = /\.(jpe?g|png|webp)$/i;

export interface LabelledPhoto {
  label: string;
  filePath: string;
}

/** Lists the images at `directory/<label>/<file>`, sorted by path. */
export async function listLabelledPhotos(directory: string): Promise<LabelledPhoto[]> {
  const relativePaths = await readdir(directory, { recursive: true });
  const photos = relativePaths
    .filter((file) => IMAGE_EXTENSION.test(file) && file.split(path.sep).length === 2)
    .sort()
    .map((file) => ({ label: path.dirname(file), filePath: path.join(directory, file) }));
  if (photos.length === 0) throw new Error(`${directory} has no image at <label>/<file>.jpg`);
  return photos;
}
