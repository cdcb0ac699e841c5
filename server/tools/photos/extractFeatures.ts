import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { createSession, runSession } from '../../src/features/photos/recognition/session.ts';
import { createWholeViews, decodeImage } from '../../src/features/photos/recognition/views.ts';
import type { BackboneWeights } from './backboneWeights.ts';
import { createFeatureGraph } from './featureGraph.ts';
import type { LabelledPhoto } from './labelledPhotos.ts';

const PROGRESS_INTERVAL = 500;

export type ViewFeatures = Record<'features' | 'sceneLogits', Float32Array>;

/** Returns the features of each view of each photo, cached by the graph and the view's pixels. */
export async function extractFeatures(
  photos: LabelledPhoto[],
  weights: BackboneWeights,
  cacheDirectory: string,
): Promise<ViewFeatures[][]> {
  const { graph, features } = createFeatureGraph(weights);
  graph.addOutput('features', features);
  const model = graph.serialize();
  const modelHash = createHash('sha256').update(model);
  const session = await createSession(model);
  await mkdir(cacheDirectory, { recursive: true });

  const featuresByPhoto: ViewFeatures[][] = [];
  for (const [index, { filePath }] of photos.entries()) {
    if (index % PROGRESS_INTERVAL === 0) console.log(`Features: ${index} of ${photos.length}`);
    const viewFeatures: ViewFeatures[] = [];
    for (const view of await createWholeViews(await decodeImage(await readFile(filePath)))) {
      const cachePath = path.join(
        cacheDirectory,
        modelHash.copy().update(view.pixels).digest('hex'),
      );
      if (!existsSync(cachePath)) {
        await writeFile(`${cachePath}.partial`, serialize(await runSession(session, view)));
        await rename(`${cachePath}.partial`, cachePath);
      }
      viewFeatures.push(deserialize(await readFile(cachePath)) as ViewFeatures);
    }
    featuresByPhoto.push(viewFeatures);
  }
  await session.release();
  return featuresByPhoto;
}
